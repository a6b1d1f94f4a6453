import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Response } from '../../../domain/models';
import { radius, spacing } from '../../../theme/tokens';
import { createStyles, useTheme } from '../../../theme/useTheme';
import { UnsuitableBadge } from '../../phrases/components/UnsuitableBadge';

interface AnswerButtonProps {
  response: Response;
  locale: string;
  isSelected: boolean;
  /** Keeps the meaning upright for the traveller while the screen is flipped. */
  meaningStyle: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function AnswerButton({
  response,
  locale,
  isSelected,
  meaningStyle,
  onPress,
}: AnswerButtonProps) {
  const styles = useStyles();
  const { target, english: meaning, isUnsuitable } = response;
  const tone = isUnsuitable ? 'danger' : 'neutral';
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.answer,
        isSelected && { borderColor: foreground, backgroundColor: background },
      ]}
    >
      <Touchable
        role="radio"
        label={target}
        accessibilityLanguage={locale}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.button}
      >
        <Text variant="target" locale={locale}>
          {target}
        </Text>
      </Touchable>
      {isSelected && (
        <View style={[styles.meaning, meaningStyle]}>
          <Text variant="bodyStrong" tone={tone}>
            {meaning}
          </Text>
          {isUnsuitable && (
            <View style={styles.badge}>
              <UnsuitableBadge />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  answer: { borderRadius: radius.l, borderWidth: 1.5, borderColor: colors.border },
  button: {
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  meaning: {
    gap: 2,
    marginTop: -6,
    marginBottom: 10,
    paddingHorizontal: spacing.l,
    pointerEvents: 'none',
  },
  badge: { marginLeft: -spacing.s },
}));
