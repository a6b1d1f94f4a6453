import type { Meta, StoryObj } from '@storybook/react';
import {
  createCity,
  createLanguageSelector,
  DARK,
  noop,
  FAILED,
  LOADING,
  paris,
  scenarios,
} from '../../../../dev/storybook/data';
import { PracticeView } from './PracticeScreen.view';

export default {
  title: 'Practice',
  component: PracticeView,
  parameters: { tab: 'Practice' },
  args: {
    languageSelector: createLanguageSelector('fr'),
    scenarios: { data: scenarios },
    cities: [paris, createCity('Lyon', 'FR', 20), createCity('Brussels', 'BE', 18)],
    rehearsedCounts: { 'fr.cafe': 12, 'fr.hotel': 42 },
    onOpenScenario: noop,
    onOpenCity: noop,
    onOpenSearch: noop,
  },
} satisfies Meta<typeof PracticeView>;

type Story = StoryObj<typeof PracticeView>;

export const Scenarios: Story = {};
export const Cities: Story = { args: { scenarios: { data: scenarios.slice(12) } } };
export const NoPack: Story = { args: { languageSelector: createLanguageSelector(null) } };
export const Loading: Story = { args: { scenarios: LOADING } };
export const Failed: Story = { args: { scenarios: FAILED } };
export const Dark: Story = DARK;
