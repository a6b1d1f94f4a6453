import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { LANGUAGES } from '../../../domain/languages';
import type { SpokenLine } from '../../../domain/models';
import type { PlayableLine } from '../../../store/player';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { SpeakerButton } from '../../speech/components/SpeakerButton';
import { Pronunciation } from './Pronunciation';

export interface LineRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  line: PlayableLine & SpokenLine;
  meaning: string;
  /** True when staff say the line. */
  isHeard: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn under the speaker button. */
  accessory?: ReactNode;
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
  footer,
  accessory,
  onPress,
  ...accessibilityProps
}: LineRowProps) {
  const styles = useStyles();
  const tone = isHeard ? 'success' : 'primary';
  return (
    <View style={styles.row}>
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
        {header}
        <Text aria-hidden variant="small" color="textSecondary">
          {meaning}
        </Text>
        <Text variant="target" locale={LANGUAGES[line.languageCode].locale}>
          {line.target}
        </Text>
        <Pronunciation aria-hidden text={line.pronunciation} tone={tone} />
        {footer}
      </View>
      <View style={styles.buttons}>
        <SpeakerButton line={line} label={`Play: ${meaning}`} tone={tone} />
        {accessory}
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
    paddingVertical: 14,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1, gap: 3, pointerEvents: 'none' },
  buttons: { gap: spacing.s },
}));
