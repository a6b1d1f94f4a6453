import type { Meta, StoryObj } from '@storybook/react';
import {
  createPacks,
  DARK,
  noop,
  mixedPacks,
  packActions,
  terraceDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { DEFAULT_SETTINGS } from '../../../store/settingsStore';
import { ReadinessView } from '../../readiness/ReadinessCard.view';
import type { WidgetSettingsProps } from '../../widget/components/WidgetSettings';
import { explainFavouritesSource } from '../../widget/favouritePrivacy';
import { SettingsView } from './SettingsScreen.view';

const WIDGET: WidgetSettingsProps = {
  phrase: { ...terraceDetail.phrase, locale: 'fr-FR', url: '' },
  languageCode: 'fr',
  installedCodes: ['fr'],
  source: 'all',
  onChange: noop,
};

export default {
  title: 'Settings',
  component: SettingsView,
  parameters: { tab: 'Settings', installedCodes: ['fr', 'it'] },
  args: {
    settings: DEFAULT_SETTINGS,
    readinessCard: (
      <ReadinessView
        completedTitles={['Phrases', 'Offline voice', 'Location']}
        missingRequirements={[]}
      />
    ),
    packs: mixedPacks,
    packActions: { ...packActions, onDelete: noop },
    indexFailure: null,
    deleteDialog: null,
    currentCode: 'fr',
    widget: WIDGET,
    onChange: noop,
    onReloadIndex: noop,
    onOpen: noop,
  },
} satisfies Meta<typeof SettingsView>;

type Story = StoryObj<typeof SettingsView>;

export const Packs: Story = {};
export const Preferences: Story = { args: { packs: mixedPacks.slice(0, 1) } };
export const WidgetFallback: Story = {
  args: {
    packs: [],
    widget: { ...WIDGET, source: 'favourites', explanation: explainFavouritesSource([], 'fr', []) },
  },
};
export const VoiceMissing: Story = VOICE_MISSING;
export const Offline: Story = { args: { indexFailure: 'offline' } };
export const NoPack: Story = {
  parameters: { installedCodes: [] },
  args: {
    readinessCard: null,
    packs: createPacks(),
    currentCode: null,
    widget: {
      phrase: undefined,
      languageCode: null,
      installedCodes: [],
      source: 'all',
      onChange: noop,
    },
  },
};
export const ConfirmDelete: Story = {
  args: {
    deleteDialog: { code: 'it', favouriteCount: 2, onConfirm: noop, onCancel: noop },
  },
};
export const Dark: Story = DARK;
