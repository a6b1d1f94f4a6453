import type { Meta, StoryObj } from '@storybook/react';
import {
  cafeCollection,
  DARK,
  noop,
  FAILED,
  floreCollection,
  greekCollection,
  japaneseCollection,
  LOADING,
  longCollection,
  phraseActions,
  VOICE_MISSING,
  WITH_CARDS,
} from '../../../../dev/storybook/data';
import { PhraseListView } from './PhraseListScreen.view';

export default {
  title: 'Phrase list',
  component: PhraseListView,
  args: {
    collection: { data: cafeCollection },
    actions: phraseActions,
    onListen: noop,
    onOpenSearch: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PhraseListView>;

type Story = StoryObj<typeof PhraseListView>;

export const Scenario: Story = {};
export const Venue: Story = { args: { collection: { data: floreCollection } } };
export const WithCards: Story = { ...WITH_CARDS, args: { collection: { data: floreCollection } } };
export const Japanese: Story = {
  ...WITH_CARDS,
  args: { collection: { data: japaneseCollection } },
};
export const Greek: Story = { args: { collection: { data: greekCollection } } };
export const LongText: Story = { args: { collection: { data: longCollection } } };
export const VoiceMissing: Story = VOICE_MISSING;
export const Deleted: Story = { args: { collection: { data: null } } };
export const Loading: Story = { args: { collection: LOADING } };
export const Failed: Story = { args: { collection: FAILED } };
export const Dark: Story = DARK;
