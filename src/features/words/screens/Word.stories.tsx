import type { Meta, StoryObj } from '@storybook/react';
import {
  FAILED,
  LOADING,
  noop,
  people,
  phraseActions,
  ticketsDetail,
} from '../../../../dev/storybook/data';
import { createSearchableLine, crudites, quiche } from '../../../../dev/storybook/data/words';
import { WordView } from './WordScreen.view';

const phrases = [{ phrase: createSearchableLine(ticketsDetail), slotValues: {} }];

export default {
  title: 'Word',
  component: WordView,
  args: {
    detail: { data: { word: quiche, phrases } },
    people,
    actions: phraseActions,
    onBack: noop,
  },
} satisfies Meta<typeof WordView>;

type Story = StoryObj<typeof WordView>;

export const Clash: Story = {};
export const NoWarning: Story = { args: { detail: { data: { word: crudites, phrases: [] } } } };
export const Withdrawn: Story = { args: { detail: { data: null } } };
export const Loading: Story = { args: { detail: LOADING } };
export const Failed: Story = { args: { detail: FAILED } };
