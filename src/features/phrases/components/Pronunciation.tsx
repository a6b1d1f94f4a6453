import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '../../../components/ui/Text';

const NON_BREAKING_HYPHEN = '\u2011';

/** A longer word may not fit a narrow line, where the system would cut it inside a syllable. */
const MAX_UNBROKEN_LENGTH = 24;

/** Wraps between words, not at the hyphens between syllables. */
export function Pronunciation({
  text,
  variant = 'smallMedium',
  ...props
}: TextProps & { text: string }) {
  const maxLength = MAX_UNBROKEN_LENGTH / useWindowDimensions().fontScale;
  const joinSyllables = (word: string) =>
    word.length > maxLength ? word : word.replaceAll('-', NON_BREAKING_HYPHEN);
  return (
    <Text variant={variant} {...props}>
      {text.split(' ').map(joinSyllables).join(' ')}
    </Text>
  );
}
