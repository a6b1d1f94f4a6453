import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../../components/ui/Text';
import type { TextPart } from '../../domain/resolveLine';
import { createStyles } from '../../theme/useTheme';

/** Marks the parts of a line that the user can change. */
export function SlotText({ parts, ...props }: TextProps & { parts: TextPart[] }) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {parts.map(({ text, isSlot }, index) =>
        isSlot ? (
          <NativeText key={index} style={styles.slot}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { color: colors.primaryText, textDecorationLine: 'underline' },
}));
