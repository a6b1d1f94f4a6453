import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import type { Question } from '../questions';
import type { Round, RoundAnswer } from '../round';
import { FeedbackFooter } from './FeedbackFooter';
import { OptionButton } from './OptionButton';
import { QuestionCard } from './QuestionCard';
import { RoundProgress } from './RoundProgress';

export interface RoundActions {
  onAnswer: (answer: RoundAnswer) => void;
  onNext: () => void;
}

interface QuestionPageProps extends RoundActions {
  round: Round<unknown>;
  question: Question;
}

export function QuestionPage({ round, question, onAnswer, onNext }: QuestionPageProps) {
  const { answer } = round;
  const correctMeaning = question.response.english;
  const scrollRef = useRef<ScrollView>(null);

  function getResult(meaning: string) {
    if (answer && meaning === correctMeaning) return 'correct';
    return meaning === answer?.value ? 'incorrect' : null;
  }

  return (
    <>
      {/* The footer shortens the scroll view, which would hide the last options. */}
      <ScreenScroll ref={scrollRef} onLayout={() => answer && scrollRef.current?.scrollToEnd()}>
        <Stack>
          <RoundProgress round={round} />
          <QuestionCard question={question} isAnswered={answer !== null} />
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
                isDisabled={answer !== null}
                onPress={() => onAnswer({ value: meaning, isCorrect: meaning === correctMeaning })}
              />
            ))}
          </Stack>
        </DoubleTapGuard>
      </ScreenScroll>
      {answer && (
        <FeedbackFooter
          isCorrect={answer.isCorrect}
          correctAnswer={correctMeaning}
          onNext={onNext}
        />
      )}
    </>
  );
}
