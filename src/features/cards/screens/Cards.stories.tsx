import type { Meta, StoryObj } from '@storybook/react';
import { createLanguageSelector, DARK, noop, people } from '../../../../dev/storybook/data';
import { createUser } from '../../../domain/people';
import { CardsView } from './CardsScreen.view';

export default {
  title: 'My cards',
  component: CardsView,
  args: {
    people,
    address: 'Hôtel du Champ de Mars, 7 rue du Champ de Mars',
    languageSelector: createLanguageSelector('fr'),
    onOpenCard: noop,
    onOpenPerson: noop,
    onAddPerson: noop,
    onChangeAddress: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CardsView>;

type Story = StoryObj<typeof CardsView>;

export const Family: Story = {};
export const Empty: Story = { args: { people: [createUser()], address: '' } };
export const AddressTooLong: Story = {
  args: { address: 'Rue du Faubourg Saint-Honoré, '.repeat(4) },
};
export const NoLanguage: Story = { args: { languageSelector: createLanguageSelector(null) } };
export const Dark: Story = DARK;
