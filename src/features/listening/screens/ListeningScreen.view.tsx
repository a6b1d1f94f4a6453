import Headphones from 'lucide-react-native/icons/headphones';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { HeardResponseCard } from '../../phrases/components/ResponseCard';
import { QuestionPage, type RoundActions } from '../components/QuestionPage';
import { RoundSummary } from '../components/RoundSummary';
import type { Question } from '../questions';
import type { Round } from '../round';

interface ListeningViewProps extends RoundActions {
  round: LoadState<Round<Question>>;
  onRestart: () => void;
  onBack: () => void;
}

function MissedReplies({ questions }: { questions: Question[] }) {
  if (questions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Worth another listen" count={questions.length} />
      <Stack gap="s">
        {questions.map(({ id, phrase, response }) => (
          <HeardResponseCard key={id} response={response} languageCode={phrase.languageCode} />
        ))}
      </Stack>
    </>
  );
}

export function ListeningView({ round, onRestart, onBack, ...actions }: ListeningViewProps) {
  function renderRound(data: Round<Question>) {
    const [question] = data.queue;
    if (question)
      return <QuestionPage key={data.turnIndex} round={data} question={question} {...actions} />;
    if (data.questionCount > 0)
      return (
        <RoundSummary round={data} action={{ title: 'Practise again', onPress: onRestart }}>
          <MissedReplies questions={data.missedQuestions} />
        </RoundSummary>
      );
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
