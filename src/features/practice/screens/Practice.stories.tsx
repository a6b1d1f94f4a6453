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
import { TodayView } from '../../review/components/TodayCard.view';
import type { TodaySummary } from '../../review/session';
import { PracticeView } from './PracticeScreen.view';

const SUMMARY = {
  remainingCount: 12,
  minuteCount: 4,
  knownCount: 31,
  totalCount: 60,
  hasMore: true,
};
const DONE_SUMMARY = { ...SUMMARY, remainingCount: 0, minuteCount: 0 };

function renderToday(summary: TodaySummary | undefined) {
  return <TodayView summary={summary} onStart={noop} onOpenLanguages={noop} />;
}

export default {
  title: 'Practice',
  component: PracticeView,
  parameters: { tab: 'Practice' },
  args: {
    languageSelector: createLanguageSelector('fr'),
    scenarios: { data: scenarios },
    cities: [paris, createCity('Lyon', 'FR', 20), createCity('Brussels', 'BE', 18)],
    todayCard: renderToday(SUMMARY),
    onOpenScenario: noop,
    onOpenCity: noop,
    onOpen: noop,
  },
} satisfies Meta<typeof PracticeView>;

type Story = StoryObj<typeof PracticeView>;

export const Scenarios: Story = {};
export const DoneForToday: Story = { args: { todayCard: renderToday(DONE_SUMMARY) } };
export const NothingLeft: Story = {
  args: { todayCard: renderToday({ ...DONE_SUMMARY, knownCount: 60, hasMore: false }) },
};
export const WithoutKeyPhrases: Story = {
  args: { todayCard: renderToday({ ...DONE_SUMMARY, totalCount: 0 }) },
};
export const TodayLoading: Story = { args: { todayCard: renderToday(undefined) } };
export const Cities: Story = { args: { scenarios: { data: scenarios.slice(12) } } };
export const NoPack: Story = { args: { languageSelector: createLanguageSelector(null) } };
export const Loading: Story = { args: { scenarios: LOADING } };
export const Failed: Story = { args: { scenarios: FAILED } };
export const Dark: Story = DARK;
