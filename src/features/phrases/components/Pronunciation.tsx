import { Text, type TextProps } from '../../../components/ui/Text';

const NON_BREAKING_HYPHEN = '\u2011';

/** A longer word may not fit a narrow line, where the system would cut it inside a syllable. */
const MAX_UNBROKEN_LENGTH = 24;

function joinSyllables(word: string): string {
  return word.length > MAX_UNBROKEN_LENGTH ? word : word.replaceAll('-', NON_BREAKING_HYPHEN);
}

/** Wraps between words, not at the hyphens between syllables. */
export function Pronunciation({
  text,
  variant = 'smallMedium',
  ...props
}: TextProps & { text: string }) {
  return (
    <Text variant={variant} {...props}>
      {text.split(' ').map(joinSyllables).join(' ')}
    </Text>
  );
}
