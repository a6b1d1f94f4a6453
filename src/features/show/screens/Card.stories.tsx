import type { Meta, StoryObj } from '@storybook/react';
import {
  cardContext,
  createEntries,
  DARK,
  installedPack,
  noop,
  sam,
  tenFoodEntries,
} from '../../../../dev/storybook/data';
import type { CardEntry } from '../../../domain/people';
import { buildAddressCard, buildPersonalCard } from '../../cards/buildCard';
import { CardView } from './CardScreen.view';

const buildFoodCard = (entries: CardEntry[]) =>
  buildPersonalCard('food', { ...sam, entries }, cardContext);

export default {
  title: 'Card',
  component: CardView,
  args: {
    card: buildFoodCard(sam.entries),
    caption: 'Sam’s food card',
    pack: { ...installedPack, code: 'es', answerPrompt: 'Toque su respuesta' },
    replyId: null,
    onSelect: noop,
    onShare: noop,
    onUpdate: noop,
    onClose: noop,
  },
} satisfies Meta<typeof CardView>;

type Story = StoryObj<typeof CardView>;

const REASSURING_ID = 'No lleva ninguno, ni trazas.';

export const Allergy: Story = {};
export const Reassured: Story = { args: { replyId: REASSURING_ID } };
export const Unsuitable: Story = { args: { replyId: 'Lleva alguno, o puede llevarlo.' } };
export const NotKnown: Story = { args: { replyId: 'No lo sé. Voy a preguntar.' } };
export const TenItems: Story = { args: { card: buildFoodCard(tenFoodEntries) } };
export const Diet: Story = { args: { card: buildFoodCard(createEntries('diet', 'pork')) } };
export const Untranslated: Story = {
  args: {
    card: buildFoodCard(createEntries('allergy', 'sesame', 'lupin')),
    replyId: REASSURING_ID,
  },
};
export const OldPack: Story = {
  args: { card: buildPersonalCard('food', sam, { ...cardContext, parts: null }) },
};
export const OldPackAddress: Story = {
  args: {
    card: buildAddressCard('Calle de la Magdalena 21, Madrid', { ...cardContext, parts: null }),
    caption: 'My address card',
  },
};
export const GenderQuestion: Story = {
  args: { card: { ...buildFoodCard(sam.entries), dependsOnGender: true } },
};
export const Health: Story = {
  args: { card: buildPersonalCard('health', sam, cardContext), caption: 'Sam’s health card' },
};
export const Access: Story = {
  args: { card: buildPersonalCard('access', sam, cardContext), caption: 'Sam’s access card' },
};
export const Address: Story = {
  args: {
    card: buildAddressCard('Calle de la Magdalena 21, Madrid', cardContext),
    caption: 'My address card',
  },
};
export const Dark: Story = DARK;
