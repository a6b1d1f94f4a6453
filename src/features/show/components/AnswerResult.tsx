import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { radius, spacing, type ToneName } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { joinDetails } from '../../../utils/format';
import { UprightView } from './ShowLayout';

/** Larger text would push the replies off a small screen. */
const MAX_FONT_SCALE = 1.4;

interface AnswerResultProps {
  tone: ToneName;
  /** What the other person entered on a pad, in their language. */
  entry?: { text: string; locale: string };
  english: string | null;
  /** A warning or a limit that the traveller must read with the answer. */
  caution?: string;
  children?: ReactNode;
}

/** The other person's answer in English. A screen reader announces each change. */
export function AnswerResult({ tone, entry, english, caution, children }: AnswerResultProps) {
  const { background, border } = useTheme().tones[tone];
  const announcement = joinDetails(english, caution);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={[styles.result, { backgroundColor: background, borderColor: border }]}>
      {entry && (
        <Text variant="title" locale={entry.locale} style={styles.shrinkable}>
          {entry.text}
        </Text>
      )}
      <UprightView style={[styles.english, !entry && styles.fullWidth]}>
        <Text
          variant="section"
          tone={tone === 'neutral' ? undefined : tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {english}
        </Text>
        {caution !== undefined && (
          <Text variant="smallMedium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caution}
          </Text>
        )}
        {children}
      </UprightView>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
    minHeight: 58,
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
    borderRadius: radius.l,
    borderWidth: 1,
  },
  shrinkable: { flexShrink: 1 },
  english: { flexShrink: 1, gap: spacing.xs },
  fullWidth: { flexGrow: 1 },
});
