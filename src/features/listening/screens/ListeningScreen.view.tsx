import Headphones from 'lucide-react-native/icons/headphones';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { OptionButton } from '../components/OptionButton';
import { QuestionCard } from '../components/QuestionCard';
import { RoundSummary } from '../components/RoundSummary';
import type { Question } from '../questions';
import type { Round } from '../round';

interface QuestionActions {
  onAnswer: (meaning: string) => void;
  onNext: () => void;
}

interface ListeningViewProps extends QuestionActions {
  round: LoadState<Round>;
  onRestart: () => void;
  onBack: () => void;
}

function QuestionPage({
  round,
  question,
  onAnswer,
  onNext,
}: QuestionActions & { round: Round; question: Question }) {
  const { answer, questionCount, queue } = round;
  const completedCount = questionCount - queue.length;
  const isAnswered = answer !== null;
  const isCorrect = answer === question.response.english;

  function getResult(meaning: string) {
    if (isAnswered && meaning === question.response.english) return 'correct';
    return meaning === answer ? 'incorrect' : null;
  }

  return (
    <>
      <ScreenScroll>
        <Stack>
          <View>
            <Text variant="captionStrong" color="textSecondary">
              {completedCount} of {questionCount} understood
            </Text>
            <ProgressBar label="Replies understood" progress={completedCount / questionCount} />
          </View>
          <QuestionCard question={question} isAnswered={isAnswered} />
          <MissingVoiceNotice code={question.phrase.languageCode} />
        </Stack>
        <SectionHeader title="What does it mean?" />
        <DoubleTapGuard>
          <Stack gap="s">
            {question.options.map(meaning => (
              <OptionButton
                key={meaning}
                meaning={meaning}
                result={getResult(meaning)}
                isDisabled={isAnswered}
                onPress={() => onAnswer(meaning)}
              />
            ))}
          </Stack>
        </DoubleTapGuard>
      </ScreenScroll>
      {isAnswered && (
        <ScreenFooter>
          <Stack gap="s">
            <Text variant="smallStrong" tone={isCorrect ? 'success' : 'danger'}>
              {isCorrect ? 'That’s right.' : 'Not quite. This one will come back.'}
            </Text>
            <Button title="Next" onPress={onNext} />
          </Stack>
        </ScreenFooter>
      )}
    </>
  );
}

export function ListeningView({ round, onRestart, onBack, ...actions }: ListeningViewProps) {
  function renderRound(data: Round) {
    const [question] = data.queue;
    if (question)
      return (
        <QuestionPage key={question.response.id} round={data} question={question} {...actions} />
      );
    if (data.questionCount > 0) return <RoundSummary round={data} onRestart={onRestart} />;
    return (
      <ScreenScroll>
        <EmptyState
          icon={Headphones}
          title="No replies to practise here"
          message="Try another scenario or venue."
          action={{ title: 'Go back', onPress: onBack }}
        />
      </ScreenScroll>
    );
  }
  return (
    <Screen header={<BackHeader title="Listening practice" onBack={onBack} />}>
      <Loadable state={round}>{renderRound}</Loadable>
    </Screen>
  );
}
