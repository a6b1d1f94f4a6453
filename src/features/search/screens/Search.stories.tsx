import type { Meta, StoryObj } from '@storybook/react';
import {
  cluny,
  DARK,
  FAILED,
  flore,
  LOADING,
  noop,
  paris,
  peanutDetail,
  people,
  phraseActions,
  staffDetail,
  terraceDetail,
  ticketsDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { createSearchableLine, fourteen, words } from '../../../../dev/storybook/data/words';
import type { PhraseDetail, Word } from '../../../domain/models';
import type { Entry } from '../indexing/entries';
import { NEAREST_TITLE, SAY_TITLE } from '../searchPack';
import { SearchView } from './SearchScreen.view';

const createLineEntry = (detail: PhraseDetail): Entry => ({
  kind: 'line',
  line: createSearchableLine(detail),
});
const createWordEntry = (word: Word): Entry => ({ kind: 'word', word, choices: [], names: [] });

function createArgs(query: string, entriesByTitle: Record<string, Entry[]>) {
  const sections = Object.entries(entriesByTitle).map(([title, entries]) => ({
    title,
    rows: entries.map(entry => ({ entry, slotValues: {} })),
    visibleCount: 3,
  }));
  return { query, results: { data: sections } };
}

export default {
  title: 'Search',
  component: SearchView,
  args: {
    languageCode: 'fr',
    ...createArgs('sur place', {
      'You may hear': [createLineEntry(staffDetail)],
      [SAY_TITLE]: [terraceDetail, ticketsDetail].map(createLineEntry),
    }),
    people,
    actions: { ...phraseActions, onOpenWord: noop, onOpenVenue: noop, onOpenCity: noop },
    onChangeQuery: noop,
    onBack: noop,
  },
} satisfies Meta<typeof SearchView>;

type Story = StoryObj<typeof SearchView>;

export const Phrases: Story = {};
export const Dish: Story = {
  args: createArgs('quiche', {
    'On the menu': words.slice(0, 4).map(createWordEntry),
    [SAY_TITLE]: [createLineEntry(terraceDetail)],
  }),
};
export const Numeral: Story = { args: createArgs('14', { Number: [createWordEntry(fourteen)] }) };
export const Places: Story = {
  args: createArgs('par', {
    Places: [
      { kind: 'city', city: paris, nameKeys: [] },
      { kind: 'venue', venue: flore, nameKeys: [] },
      { kind: 'venue', venue: cluny, nameKeys: [] },
    ],
  }),
};
export const Nearest: Story = {
  args: {
    languageCode: 'ja',
    ...createArgs('pinatto', { [NEAREST_TITLE]: [createLineEntry(peanutDetail)] }),
  },
};
export const Blank: Story = { args: { query: '', results: { data: null } } };
export const NoResult: Story = { args: createArgs('z'.repeat(100), {}) };
export const VoiceMissing: Story = VOICE_MISSING;
export const Loading: Story = { args: { results: LOADING } };
export const Failed: Story = { args: { results: FAILED } };
export const Dark: Story = DARK;
