import type { Meta, StoryObj } from '@storybook/react';
import {
  cluny,
  DARK,
  noop,
  FAILED,
  flore,
  LOADING,
  paris,
  peanutDetail,
  sensoji,
  staffDetail,
  terraceDetail,
} from '../../../../dev/storybook/data';
import type { SearchableLine } from '../../../database/phraseRepository';
import type { PhraseDetail } from '../../../domain/models';
import { SearchView } from './SearchScreen.view';

function createSearchableLine({ phrase }: PhraseDetail): SearchableLine {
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
      data: {
        lines: [staffDetail, terraceDetail].map(createSearchableLine),
        venues: [],
        cities: [],
      },
    },
    onChangeQuery: noop,
    onOpenPhrase: noop,
    onOpenVenue: noop,
    onOpenCity: noop,
    onBack: noop,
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
    results: {
      data: { lines: [createSearchableLine(peanutDetail)], venues: [sensoji], cities: [] },
    },
  },
};
export const Blank: Story = { args: { query: '', results: { data: null } } };
export const NoResult: Story = {
  args: { query: '100%', results: { data: { lines: [], venues: [], cities: [] } } },
};
export const Loading: Story = { args: { results: LOADING } };
export const Failed: Story = { args: { results: FAILED } };
export const Dark: Story = DARK;
