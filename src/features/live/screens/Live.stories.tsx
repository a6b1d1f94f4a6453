import type { Meta, StoryObj } from '@storybook/react';
import {
  cafeCollection,
  cluny,
  createLanguageSelector,
  DARK,
  noop,
  FAILED,
  floreCollection,
  greekCollection,
  japaneseCollection,
  lipp,
  LOADING,
  longCollection,
  museum,
  pharmacy,
  phraseActions,
  restaurant,
  scenarios,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import type { Scenario, Venue } from '../../../domain/models';
import type { LanguagePack } from '../../packs/languagePacks';
import type { PhraseCollection } from '../../phrases/phraseCollection';
import { ReadinessView } from '../../readiness/ReadinessCard.view';
import { LanguageBannerView } from '../components/LanguageBanner.view';
import { findKeyPhrase } from '../findKeyPhrase';
import { LiveView } from './LiveScreen.view';

function createOption<Distance>(scenario: Scenario, venue: Venue | null, distanceM: Distance) {
  const footprint = { lat: 0, lon: 0, outline: null };
  return { id: venue?.id ?? scenario.id, scenario, venue, placeName: null, footprint, distanceM };
}

function showCollection(data: PhraseCollection, distanceM: number | null) {
  return {
    option: createOption(data.scenario, data.venue, distanceM),
    phraseList: {
      collection: { data },
      actions: phraseActions,
    },
  };
}

const NEAR_VENUES = [createOption(restaurant, lipp, 60), createOption(museum, cluny, 420)];
const GRID = { option: null, chips: [] };
const SUGGESTION = {
  option: null,
  suggestion: createOption(cafeCollection.scenario, null, 5),
  keyPhrase: findKeyPhrase(cafeCollection, null),
};

function createBanner(pack: Pick<LanguagePack, 'state' | 'installedVersion'>) {
  const languageBanner = (
    <LanguageBannerView
      areaName="Rome"
      pack={{ code: 'it', sizeBytes: 6_400_000, progress: 0.4, failureReason: null, ...pack }}
      onSwitch={noop}
      onDownload={noop}
      onDismiss={noop}
    />
  );
  return { args: { languageBanner } };
}

export default {
  title: 'Live',
  component: LiveView,
  parameters: { tab: 'Live' },
  args: {
    languageSelector: createLanguageSelector('fr'),
    scenarios: { data: scenarios },
    ...showCollection(floreCollection, 20),
    chips: [createOption(pharmacy, null, 45), ...NEAR_VENUES],
    suggestion: null,
    keyPhrase: undefined,
    offer: null,
    cityName: 'Paris',
    fallbackStatus: null,
    statusActions: {
      onRetry: noop,
      onRequestPermission: noop,
      onOpenPermissionSettings: noop,
      onOpenLocationSettings: noop,
    },
    languageBanner: null,
    readinessCard: null,
    isRefreshing: false,
    isChosen: false,
    onEvent: noop,
    onOpenEssentials: noop,
    onOpenSearch: noop,
  },
} satisfies Meta<typeof LiveView>;

type Story = StoryObj<typeof LiveView>;

export const AtVenue: Story = {};
export const NearbyScenario: Story = { args: { ...showCollection(cafeCollection, 85) } };
export const PickedByHand: Story = {
  args: { ...showCollection(cafeCollection, null), chips: [], isChosen: true },
};
export const Checking: Story = {
  args: { ...showCollection(floreCollection, null), fallbackStatus: 'locating' },
};
export const PositionLost: Story = {
  args: { ...showCollection(floreCollection, null), chips: [], fallbackStatus: 'timeout' },
};
export const NewPlaceOffered: Story = {
  args: { ...showCollection(floreCollection, 110), offer: createOption(pharmacy, null, 5) },
};
export const Japanese: Story = {
  args: {
    ...showCollection(japaneseCollection, 0),
    languageSelector: createLanguageSelector('ja'),
  },
};
export const Greek: Story = {
  args: {
    ...showCollection(greekCollection, 15),
    languageSelector: createLanguageSelector('el'),
    cityName: 'Athens',
  },
};
export const LongText: Story = {
  args: { ...showCollection(longCollection, 140), languageSelector: createLanguageSelector('pt') },
};
export const VoiceMissing: Story = VOICE_MISSING;
export const LanguageBanner: Story = createBanner({ state: 'ready', installedVersion: 1 });
export const LanguageAbsent: Story = createBanner({ state: 'absent', installedVersion: null });
export const LanguageDownloading: Story = createBanner({
  state: 'downloading',
  installedVersion: null,
});
export const AfterDownload: Story = {
  args: {
    readinessCard: (
      <ReadinessView
        completedTitles={['Phrases', 'Offline voice', 'Location']}
        missingRequirements={[]}
        onDismiss={noop}
      />
    ),
  },
};
export const Locating: Story = { args: { ...GRID, fallbackStatus: 'locating' } };
export const NotNow: Story = { args: { ...GRID, fallbackStatus: 'notAsked' } };
export const Denied: Story = { args: { ...GRID, fallbackStatus: 'denied' } };
export const LocationOff: Story = { args: { ...GRID, fallbackStatus: 'locationOff' } };
export const Timeout: Story = { args: { ...GRID, fallbackStatus: 'timeout' } };
export const Imprecise: Story = { args: { ...GRID, fallbackStatus: 'imprecise' } };
export const Offline: Story = { args: { ...GRID, fallbackStatus: 'offline', chips: NEAR_VENUES } };
export const OfflineAtPlace: Story = { args: { ...SUGGESTION, fallbackStatus: 'offline' } };
export const QueryPending: Story = { args: { ...SUGGESTION, fallbackStatus: 'querying' } };
export const NothingNearby: Story = { args: { ...GRID, fallbackStatus: 'nothingNearby' } };
export const ServiceFailure: Story = {
  args: { ...GRID, fallbackStatus: 'serviceFailure', chips: NEAR_VENUES },
};
export const NoPack: Story = { args: { languageSelector: createLanguageSelector(null) } };
export const Loading: Story = { args: { scenarios: LOADING } };
export const Failed: Story = { args: { scenarios: FAILED } };
export const Dark: Story = DARK;
