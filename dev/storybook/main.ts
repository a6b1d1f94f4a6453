import type { StorybookConfig } from '@storybook/react-native';

const main: StorybookConfig = { stories: ['../../src/**/*.stories.tsx'] };

export default main;
