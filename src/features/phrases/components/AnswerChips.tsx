import Reply from 'lucide-react-native/icons/reply';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { AnswerPath, Response } from '../../../domain/models';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

interface AnswerChipsProps {
  response: Response;
  onOpen: (answerPath: AnswerPath) => void;
}

/** What the traveller can say when `response` is a question. */
export function AnswerChips({ response: { id, answers }, onOpen }: AnswerChipsProps) {
  const styles = useStyles();
  if (!answers) return null;
  return (
    <View style={styles.chips}>
      {answers.map(({ english }, answerIndex) => (
        <Touchable
          key={answerIndex}
          label={`Answer: ${english}`}
          onPress={() => onOpen({ responseId: id, answerIndex })}
          style={styles.chip}
        >
          <Icon icon={Reply} size={15} tone="primary" />
          <Text variant="smallStrong" tone="primary" style={styles.title}>
            {english.replace(/\.$/, '')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl + 2,
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.background,
  },
  title: { flexShrink: 1 },
}));
