import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts, radius, sizes, spacing } from '../../theme/tokens';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallStrong" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  invalid: { borderColor: tones.danger.foreground },
}));
