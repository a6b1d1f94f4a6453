import type { Meta, StoryObj } from '@storybook/react';
import {
  cluny,
  DARK,
  noop,
  FAILED,
  flore,
  lipp,
  LOADING,
  sensoji,
} from '../../../../dev/storybook/data';
import { CityView } from './CityScreen.view';

export default {
  title: 'City',
  component: CityView,
  args: {
    cityName: 'Paris',
    venues: { data: [flore, lipp, cluny] },
    onOpenVenue: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CityView>;

type Story = StoryObj<typeof CityView>;

export const Venues: Story = {};
export const Japanese: Story = { args: { cityName: 'Tokyo', venues: { data: [sensoji] } } };
export const Empty: Story = { args: { venues: { data: [] } } };
export const Loading: Story = { args: { venues: LOADING } };
export const Failed: Story = { args: { venues: FAILED } };
export const Dark: Story = DARK;
