import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/ui/Touchable';
import { LANGUAGES } from '../../../domain/languages';
import type { SpokenLine } from '../../../domain/models';
import type { ResolvedLine } from '../../../domain/resolveLine';
import type { PlayableLine } from '../../../store/player';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { SlotText } from '../../fillIns/SlotText';
import { SpeakerButton } from '../../speech/components/SpeakerButton';
import { Pronunciation } from './Pronunciation';

export interface LineRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  line: PlayableLine & SpokenLine & Partial<Pick<ResolvedLine, 'targetParts' | 'englishParts'>>;
  meaning: string;
  /** True when staff say the line. */
  isHeard: boolean;
  /** Badges, drawn after the English. */
  header?: ReactNode;
  /** A small mark, drawn above the speaker button so that it costs the row no height. */
  mark?: ReactNode;
  onPress: () => void;
}

/**
 * The pressable area lies behind the text instead of around it. A screen reader then reads the
 * English and the target text as two elements, each in its own language.
 */
export function LineRow({
  line,
  meaning,
  isHeard,
  header,
  mark,
  onPress,
  ...accessibilityProps
}: LineRowProps) {
  const styles = useStyles();
  const tone = isHeard ? 'success' : 'primary';
  return (
    <View testID="phrase-row" style={styles.row}>
      <Touchable
        label={meaning}
        accessibilityHint="Opens the phrase and its replies"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
        isRow
        pressedStyle={styles.pressed}
        {...accessibilityProps}
      />
      <View style={styles.text}>
        <View style={styles.meaning}>
          <SlotText
            aria-hidden
            parts={line.englishParts ?? [{ text: meaning, isSlot: false }]}
            variant="small"
            color="textSecondary"
            style={styles.shrinkable}
          />
          {header}
        </View>
        <SlotText
          parts={line.targetParts ?? [{ text: line.target, isSlot: false }]}
          variant="target"
          locale={LANGUAGES[line.languageCode].locale}
        />
        <Pronunciation aria-hidden text={line.pronunciation} tone={tone} />
      </View>
      <View style={styles.trailing}>
        {mark}
        <SpeakerButton line={line} label={`Play: ${meaning}`} tone={tone} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.l,
    paddingRight: 14,
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  trailing: { alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1, gap: 1, pointerEvents: 'none' },
  meaning: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
