import type { Meta, StoryObj } from '@storybook/react';
import type { PhraseDetail } from '../../../database/models';
import type { SearchableLine } from '../../../database/phraseRepository';
import {
  cluny,
  DARK,
  doNothing,
  FAILED,
  flore,
  LOADING,
  paris,
  peanutDetail,
  sensoji,
  staffDetail,
  terraceDetail,
} from '../../../../dev/storybook/data';
import { SearchView } from './SearchScreen.view';

function toSearchableLine({ phrase }: PhraseDetail): SearchableLine {
  return {
    ...phrase,
    phraseId: phrase.id,
    meaning: phrase.english,
    isHeard: phrase.speakerRole === 'staff' ? 1 : 0,
  };
}

export default {
  title: 'Search',
  component: SearchView,
  args: {
    languageCode: 'fr',
    query: 'sur place',
    results: {
      data: { lines: [staffDetail, terraceDetail].map(toSearchableLine), venues: [], cities: [] },
    },
    onChangeQuery: doNothing,
    onOpenPhrase: doNothing,
    onOpenVenue: doNothing,
    onOpenCity: doNothing,
    onBack: doNothing,
  },
} satisfies Meta<typeof SearchView>;

type Story = StoryObj<typeof SearchView>;

export const Phrases: Story = {};
export const Places: Story = {
  args: { query: 'par', results: { data: { lines: [], venues: [flore, cluny], cities: [paris] } } },
};
export const Japanese: Story = {
  args: {
    languageCode: 'ja',
    query: 'pinattsu',
    results: { data: { lines: [toSearchableLine(peanutDetail)], venues: [sensoji], cities: [] } },
  },
};
export const Blank: Story = { args: { query: '', results: { data: null } } };
export const NoResult: Story = {
  args: { query: '100%', results: { data: { lines: [], venues: [], cities: [] } } },
};
export const Loading: Story = { args: { results: LOADING } };
export const Failed: Story = { args: { results: FAILED } };
export const Dark: Story = DARK;
