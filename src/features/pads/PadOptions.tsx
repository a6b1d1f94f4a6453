import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

export interface PadOption {
  title: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A wrapping row of buttons in the other person's language. */
export function PadOptions({ options, locale }: { options: PadOption[]; locale: string }) {
  const styles = useStyles();
  return (
    <View style={styles.options}>
      {options.map(({ title, isSelected, isDisabled, onPress }) => (
        <Touchable
          key={title}
          label={title}
          accessibilityLanguage={locale}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
        >
          <Text variant="bodyStrong" locale={locale} style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: tones.primary.background },
  disabled: { opacity: 0.45 },
  title: { textAlign: 'center' },
}));
