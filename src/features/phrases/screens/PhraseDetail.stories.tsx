import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  feminineDetail,
  greekDetail,
  installedPack,
  LOADING,
  longDetail,
  peanutDetail,
  staffDetail,
  terraceDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import { PhraseDetailView } from './PhraseDetailScreen.view';

export default {
  title: 'Phrase detail',
  component: PhraseDetailView,
  args: {
    detail: { data: terraceDetail },
    pack: installedPack,
    isFavourite: false,
    onToggleFavourite: noop,
    onShow: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PhraseDetailView>;

type Story = StoryObj<typeof PhraseDetailView>;

export const Favourite: Story = { args: { isFavourite: true } };
export const StaffFirst: Story = { args: { detail: { data: staffDetail } } };
export const FeminineForm: Story = { args: { detail: { data: feminineDetail } } };
export const JapaneseAllergy: Story = { args: { detail: { data: peanutDetail } } };
export const Greek: Story = { args: { detail: { data: greekDetail } } };
export const LongText: Story = { args: { detail: { data: longDetail } } };
export const VoiceMissing: Story = VOICE_MISSING;
export const Deleted: Story = { args: { detail: { data: null } } };
export const Loading: Story = { args: { detail: LOADING } };
export const Failed: Story = { args: { detail: FAILED } };
export const Dark: Story = DARK;
