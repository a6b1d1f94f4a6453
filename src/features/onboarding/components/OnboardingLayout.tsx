import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/ui/Header';
import { ScreenFooter } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

interface OnboardingLayoutProps {
  artwork: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingLayout({
  artwork,
  title,
  message,
  footer,
  onBack,
  children,
}: OnboardingLayoutProps) {
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {onBack && (
          <View style={styles.back}>
            <BackButton onPress={onBack} />
          </View>
        )}
        {artwork}
        <Text variant="hero" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { padding: spacing.xl, paddingBottom: spacing.l },
  back: { alignSelf: 'flex-start', marginTop: -spacing.xl + spacing.xs, marginLeft: -spacing.l },
  title: { marginTop: 20 },
  message: { marginTop: 6, marginBottom: spacing.m },
}));
