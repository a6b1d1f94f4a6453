import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { useFooterLayoutHandler } from './footerHeights';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      {children}
    </View>
  );
}

/** The padding of a screen's scrolling content. It clears the home bar where no tab bar does. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.l,
    paddingTop: spacing.l,
    paddingBottom: spacing.xl + (hasTabBar ? 0 : insets.bottom),
  };
}

export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView contentContainerStyle={[useContentPadding(), contentContainerStyle]} {...props} />
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.l);
  return (
    <View
      testID="footer"
      onLayout={useFooterLayoutHandler()}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
