import type { Meta, StoryObj } from '@storybook/react';
import { FAILED, LOADING, noop, people } from '../../../../dev/storybook/data';
import { words } from '../../../../dev/storybook/data/words';
import { WordsView } from './WordsScreen.view';

export default {
  title: 'Words',
  component: WordsView,
  args: { words: { data: words }, people, onOpenWord: noop, onOpenSearch: noop, onBack: noop },
} satisfies Meta<typeof WordsView>;

type Story = StoryObj<typeof WordsView>;

export const Menu: Story = {};
export const Signs: Story = { args: { initialTopic: 'sign' } };
export const OldPack: Story = { args: { words: { data: [] } } };
export const Loading: Story = { args: { words: LOADING } };
export const Failed: Story = { args: { words: FAILED } };
