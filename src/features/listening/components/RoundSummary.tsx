import Trophy from 'lucide-react-native/icons/trophy';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { HeardResponseCard } from '../../phrases/components/ResponseCard';
import type { Round } from '../round';

export function RoundSummary({ round, onRestart }: { round: Round; onRestart: () => void }) {
  const { questionCount, missedQuestions } = round;
  const hasMisses = missedQuestions.length > 0;
  return (
    <ScreenScroll>
      <EmptyState
        icon={Trophy}
        tone="success"
        title={`${questionCount - missedQuestions.length} of ${questionCount} right first time`}
        message={
          hasMisses ? 'You got the rest when they came back.' : 'You understood every reply.'
        }
        action={{ title: 'Practise again', onPress: onRestart }}
      />
      {hasMisses && <SectionHeader title="Worth another listen" count={missedQuestions.length} />}
      <Stack gap="s">
        {missedQuestions.map(({ phrase, response }) => (
          <HeardResponseCard
            key={response.id}
            response={response}
            languageCode={phrase.languageCode}
          />
        ))}
      </Stack>
    </ScreenScroll>
  );
}
