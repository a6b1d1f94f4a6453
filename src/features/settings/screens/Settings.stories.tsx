import type { Meta, StoryObj } from '@storybook/react';
import { DEFAULT_SETTINGS } from '../../../store/settingsStore';
import {
  createPacks,
  DARK,
  doNothing,
  mixedPacks,
  packActions,
  terraceDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { SettingsView } from './SettingsScreen.view';

export default {
  title: 'Settings',
  component: SettingsView,
  parameters: { tab: 'Settings', installedCodes: ['fr', 'it'] },
  args: {
    settings: DEFAULT_SETTINGS,
    packs: mixedPacks,
    packActions: { ...packActions, onDelete: doNothing },
    indexFailure: null,
    deleteDialog: null,
    currentCode: 'fr',
    widget: {
      phrase: { ...terraceDetail.phrase, locale: 'fr-FR', url: '' },
      languageCode: 'fr',
      installedCodes: ['fr'],
      source: 'all',
      onChange: doNothing,
    },
    onChange: doNothing,
    onReloadIndex: doNothing,
    onOpen: doNothing,
  },
} satisfies Meta<typeof SettingsView>;

type Story = StoryObj<typeof SettingsView>;

export const Packs: Story = {};
export const Preferences: Story = { args: { packs: mixedPacks.slice(0, 1) } };
export const VoiceMissing: Story = VOICE_MISSING;
export const Offline: Story = { args: { indexFailure: 'offline' } };
export const NoPack: Story = {
  parameters: { installedCodes: [] },
  args: {
    packs: createPacks(),
    currentCode: null,
    widget: {
      phrase: undefined,
      languageCode: null,
      installedCodes: [],
      source: 'all',
      onChange: doNothing,
    },
  },
};
export const ConfirmDelete: Story = {
  args: {
    deleteDialog: { code: 'it', favouriteCount: 2, onConfirm: doNothing, onCancel: doNothing },
  },
};
export const Dark: Story = DARK;
