import { Text, type TextProps } from '../../../components/ui/Text';

const NON_BREAKING_HYPHEN = '\u2011';

/** Wraps between words, and never at the hyphens between syllables. */
export function Pronunciation({
  text,
  variant = 'smallMedium',
  ...props
}: TextProps & { text: string }) {
  return (
    <Text variant={variant} {...props}>
      {text.replaceAll('-', NON_BREAKING_HYPHEN)}
    </Text>
  );
}
