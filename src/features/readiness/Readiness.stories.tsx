import type { Meta, StoryObj } from '@storybook/react';
import Download from 'lucide-react-native/icons/download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { DARK, noop } from '../../../dev/storybook/data';
import { ScreenScroll } from '../../components/ui/Screen';
import { ReadinessView } from './ReadinessCard.view';

const JAPANESE = { icon: Download, title: 'Japanese phrases' };

export default {
  title: 'Readiness',
  component: ReadinessView,
  render: args => (
    <ScreenScroll>
      <ReadinessView {...args} />
    </ScreenScroll>
  ),
  args: {
    completedTitles: ['Offline voice'],
    missingRequirements: [
      {
        ...JAPANESE,
        message: 'Not downloaded. The connection dropped.',
        action: { title: 'Retry', onPress: noop },
      },
      {
        icon: MapPinOff,
        title: 'Location',
        message: 'Turned off on this phone',
        action: { title: 'Turn on', onPress: noop },
      },
    ],
  },
} satisfies Meta<typeof ReadinessView>;

type Story = StoryObj<typeof ReadinessView>;

export const StepsLeft: Story = {};
export const Retrying: Story = {
  args: { missingRequirements: [{ ...JAPANESE, message: 'Downloading' }] },
};
export const Pending: Story = { args: { missingRequirements: [], isPending: true } };
export const Dark: Story = DARK;
