import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  greekDetail,
  LOADING,
  longDetail,
  peanutDetail,
  phraseActions,
  terraceDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { FavouritesView } from './FavouritesScreen.view';

const FAVOURITES = [terraceDetail, greekDetail, peanutDetail].map(({ phrase }) => ({
  phrase,
  slotValues: {},
  createdAt: '',
}));

export default {
  title: 'Favourites',
  component: FavouritesView,
  parameters: { tab: 'Favourites' },
  args: {
    favourites: { data: FAVOURITES },
    withdrawnFavourites: [],
    actions: phraseActions,
    onRemove: noop,
    onDismissWithdrawn: noop,
    onBrowse: noop,
  },
} satisfies Meta<typeof FavouritesView>;

type Story = StoryObj<typeof FavouritesView>;

export const ByLanguage: Story = {};
export const LongText: Story = {
  args: { favourites: { data: [{ phrase: longDetail.phrase, slotValues: {}, createdAt: '' }] } },
};
export const Withdrawn: Story = {
  args: {
    withdrawnFavourites: [
      { languageCode: 'fr', english: 'A table by the window, please.' },
      { languageCode: 'el', english: null },
    ],
  },
};
export const VoiceMissing: Story = VOICE_MISSING;
export const Empty: Story = { args: { favourites: { data: [] } } };
export const Loading: Story = { args: { favourites: LOADING } };
export const Failed: Story = { args: { favourites: FAILED } };
export const Dark: Story = DARK;
