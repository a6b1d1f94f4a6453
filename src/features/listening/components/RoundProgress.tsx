import { View } from 'react-native';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../utils/format';
import type { Round } from '../round';

export function RoundProgress({ round }: { round: Round<unknown> }) {
  const completedCount = round.questionCount - round.queue.length;
  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {completedCount} of {formatCount(round.questionCount, 'question')} done
      </Text>
      <ProgressBar label="Questions done" progress={completedCount / round.questionCount} />
    </View>
  );
}
