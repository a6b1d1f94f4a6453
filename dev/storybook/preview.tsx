import type { Preview } from '@storybook/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppProviders } from '../../src/composition/AppProviders';
import { TabBar, type TabName } from '../../src/navigation/TabBar';
import { themes } from '../../src/theme/tokens';
import { useSystemTheme } from '../../src/theme/useTheme';
import { createStoryServices, type StoryServiceOptions } from './createStoryServices';

interface StoryParameters extends StoryServiceOptions {
  isDark?: boolean;
  /** Draws the tab bar under the story, with this tab active. */
  tab?: TabName;
}

function StoryFrame({
  isDark,
  tab,
  children,
  ...serviceOptions
}: StoryParameters & { children: ReactNode }) {
  const [services] = useState(() => createStoryServices(serviceOptions));
  const systemTheme = useSystemTheme();
  return (
    <AppProviders services={services} theme={isDark ? themes.dark : systemTheme}>
      <View testID="story" style={styles.story}>
        {children}
      </View>
      {tab && <TabBar activeTab={tab} onSelect={() => undefined} />}
    </AppProviders>
  );
}

const styles = StyleSheet.create({ story: { flex: 1 } });

const preview: Preview = {
  parameters: { noSafeArea: true },
  decorators: [
    (Story, { id, parameters }) => (
      <StoryFrame key={id} {...(parameters as StoryParameters)}>
        <Story />
      </StoryFrame>
    ),
  ],
};

export default preview;
