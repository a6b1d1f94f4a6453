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
    withdrawnCount: 0,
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
export const Withdrawn: Story = { args: { withdrawnCount: 2 } };
export const Empty: Story = { args: { favourites: { data: [] } } };
export const Loading: Story = { args: { favourites: LOADING } };
export const Failed: Story = { args: { favourites: FAILED } };
export const Dark: Story = DARK;
