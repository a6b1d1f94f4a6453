import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

interface AnswerPanelProps {
  prompt: string;
  locale: string;
  /** An AnswerResult. It stays in view while `children` scroll. */
  result?: ReactNode;
  /** The largest share of the screen that the panel takes. */
  maxHeight: `${number}%`;
  children: ReactNode;
}

/** Where the other person answers. */
export function AnswerPanel({ prompt, locale, result, maxHeight, children }: AnswerPanelProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.m);
  return (
    <DoubleTapGuard style={[styles.panel, { maxHeight }]}>
      <View style={styles.header}>
        <Text
          variant="smallStrong"
          color="textSecondary"
          locale={locale}
          maxFontSizeMultiplier={1.4}
        >
          {prompt}
        </Text>
        {result}
      </View>
      <ScrollView bounces={false} contentContainerStyle={[styles.options, { paddingBottom }]}>
        {children}
      </ScrollView>
    </DoubleTapGuard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  header: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: 14,
    paddingBottom: spacing.s,
  },
  options: { gap: spacing.s, paddingHorizontal: spacing.l },
}));
