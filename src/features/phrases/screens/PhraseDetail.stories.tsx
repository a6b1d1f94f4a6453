import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  feminineDetail,
  greekDetail,
  loadLine,
  LOADING,
  longDetail,
  peanutDetail,
  staffDetail,
  terraceDetail,
  ticketsDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { PhraseDetailView } from './PhraseDetailScreen.view';

export default {
  title: 'Phrase detail',
  component: PhraseDetailView,
  args: {
    detail: loadLine(terraceDetail),
    isFavourite: false,
    onToggleFavourite: noop,
    onChangeValues: noop,
    onOpenAnswer: noop,
    onShow: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PhraseDetailView>;

type Story = StoryObj<typeof PhraseDetailView>;

export const Favourite: Story = { args: { isFavourite: true } };
export const FillIn: Story = { args: { detail: loadLine(ticketsDetail) } };
export const TypedText: Story = {
  args: {
    detail: loadLine(ticketsDetail, { slotValues: { city: { text: 'Peschiera del Garda' } } }),
  },
};
export const UnlistedValue: Story = {
  args: { detail: loadLine(ticketsDetail, { slotValues: { city: 'atlantis' } }) },
};
export const Answer: Story = {
  args: {
    detail: loadLine(ticketsDetail, { answerPath: { responseId: 'One way?', answerIndex: 1 } }),
  },
};
export const StaffFirst: Story = { args: { detail: loadLine(staffDetail) } };
export const FeminineForm: Story = { args: { detail: loadLine(feminineDetail) } };
export const JapaneseAllergy: Story = { args: { detail: loadLine(peanutDetail) } };
export const Greek: Story = { args: { detail: loadLine(greekDetail) } };
export const LongText: Story = { args: { detail: loadLine(longDetail) } };
export const VoiceMissing: Story = VOICE_MISSING;
export const Deleted: Story = { args: { detail: { data: null } } };
export const Loading: Story = { args: { detail: LOADING } };
export const Failed: Story = { args: { detail: FAILED } };
export const Dark: Story = DARK;
