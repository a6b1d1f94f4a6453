import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  installedPack,
  LOADING,
  scenarios,
} from '../../../../dev/storybook/data';
import { EssentialsView } from './EssentialsScreen.view';

export default {
  title: 'Essentials',
  component: EssentialsView,
  args: {
    scenarios: { data: scenarios },
    emergencyNumbers: installedPack.emergencyNumbers,
    countryCode: 'FR',
    onOpenScenario: noop,
    onOpenCard: noop,
    onEditCards: noop,
    onAddLanguage: noop,
    onBack: noop,
  },
} satisfies Meta<typeof EssentialsView>;

type Story = StoryObj<typeof EssentialsView>;

export const French: Story = {};
export const InSwitzerland: Story = { args: { countryCode: 'CH' } };
export const LongNumbers: Story = { args: { countryCode: 'PT' } };
export const NoPosition: Story = { args: { countryCode: null } };
export const NoPack: Story = { args: { emergencyNumbers: null } };
export const Loading: Story = { args: { scenarios: LOADING } };
export const Failed: Story = { args: { scenarios: FAILED } };
export const Dark: Story = DARK;
