import CircleCheck from 'lucide-react-native/icons/circle-check';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { QuestionPage, type RoundActions } from '../../listening/components/QuestionPage';
import { RoundSummary } from '../../listening/components/RoundSummary';
import type { Round } from '../../listening/round';
import { RecallPage } from '../components/RecallPage';
import type { Step } from '../steps';

interface ReviewViewProps extends RoundActions {
  round: LoadState<Round<Step>>;
  onBack: () => void;
}

export function ReviewView({ round, onBack, ...actions }: ReviewViewProps) {
  const doneAction = { title: 'Done', onPress: onBack };

  function gradeRecall(isCorrect: boolean) {
    actions.onAnswer({ value: '', isCorrect });
    actions.onNext();
  }

  function renderRound(data: Round<Step>) {
    const [step] = data.queue;
    if (step?.question)
      return (
        <QuestionPage key={data.turnIndex} round={data} question={step.question} {...actions} />
      );
    if (step)
      return <RecallPage key={data.turnIndex} round={data} step={step} onGrade={gradeRecall} />;
    if (data.questionCount > 0) return <RoundSummary round={data} action={doneAction} />;
    return (
      <ScreenScroll>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing to go over"
          message="Star a phrase to add it to your review."
          action={doneAction}
        />
      </ScreenScroll>
    );
  }
  return (
    <Screen header={<BackHeader title="Today" onBack={onBack} />}>
      <Loadable state={round}>{renderRound}</Loadable>
    </Screen>
  );
}
