import type { Meta, StoryObj } from '@storybook/react';
import { DARK, noop, sam } from '../../../../dev/storybook/data';
import { createUser } from '../../../domain/people';
import { EntrySheet } from '../components/EntrySheet';
import { PersonView } from './PersonScreen.view';

export default {
  title: 'Person',
  component: PersonView,
  args: { person: sam, vocabulary: [], onChange: noop, onRemove: noop, onBack: noop },
} satisfies Meta<typeof PersonView>;

type Story = StoryObj<typeof PersonView>;

export const Companion: Story = {};
export const NewUser: Story = { args: { person: createUser() } };
export const ChoosingAllergies: Story = {
  render: () => (
    <EntrySheet
      group="allergy"
      entries={sam.entries}
      vocabulary={[]}
      onToggle={noop}
      onClose={noop}
    />
  ),
};
export const Dark: Story = DARK;
