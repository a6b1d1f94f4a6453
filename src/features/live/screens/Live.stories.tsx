import type { Meta, StoryObj } from '@storybook/react';
import {
  cafeCollection,
  cluny,
  createCity,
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
import type { PhraseCollection } from '../../phrases/phraseCollection';
import { ReadinessView } from '../../readiness/ReadinessCard.view';
import { LiveView } from './LiveScreen.view';

function createOption<Distance>(scenario: Scenario, venue: Venue | null, distanceM: Distance) {
  return { id: venue?.id ?? scenario.id, scenario, venue, placeName: null, distanceM };
}

function showCollection(data: PhraseCollection, distanceM: number | null) {
  return {
    option: createOption(data.scenario, data.venue, distanceM),
    phraseList: {
      collection: { data },
      restrictions: ['peanuts' as const],
      actions: phraseActions,
    },
  };
}

const NEAR_VENUES = [createOption(restaurant, lipp, 60), createOption(museum, cluny, 420)];
const GRID = { option: null, chips: [] };

export default {
  title: 'Live',
  component: LiveView,
  parameters: { tab: 'Live' },
  args: {
    languageSelector: createLanguageSelector('fr'),
    scenarios: { data: scenarios },
    ...showCollection(floreCollection, 20),
    chips: [createOption(pharmacy, null, 45), ...NEAR_VENUES],
    cityName: 'Paris',
    fallbackStatus: null,
    statusActions: {
      canRetryQuery: true,
      onRetry: noop,
      onRequestPermission: noop,
      onOpenPermissionSettings: noop,
      onOpenLocationSettings: noop,
    },
    languageBanner: null,
    readinessCard: null,
    isRefreshing: false,
    onRefresh: noop,
    onSelect: noop,
    onOpenEssentials: noop,
    onOpenSearch: noop,
  },
} satisfies Meta<typeof LiveView>;

type Story = StoryObj<typeof LiveView>;

export const AtVenue: Story = {};
export const NearbyScenario: Story = { args: { ...showCollection(cafeCollection, 85) } };
export const PickedByHand: Story = { args: { ...showCollection(cafeCollection, null), chips: [] } };
export const JapaneseWithNeeds: Story = {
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
export const LanguageBanner: Story = {
  args: { languageBanner: { city: createCity('Rome', 'IT', 40, 'it'), onDismiss: noop } },
};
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
export const NothingNearby: Story = { args: { ...GRID, fallbackStatus: 'nothingNearby' } };
export const ServiceFailure: Story = {
  args: { ...GRID, fallbackStatus: 'serviceFailure', chips: NEAR_VENUES },
};
export const NoPack: Story = { args: { languageSelector: createLanguageSelector(null) } };
export const Loading: Story = { args: { scenarios: LOADING } };
export const Failed: Story = { args: { scenarios: FAILED } };
export const Dark: Story = DARK;
