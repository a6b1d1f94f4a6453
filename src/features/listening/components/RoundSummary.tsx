import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { Action } from '../../../components/ui/Button';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenScroll } from '../../../components/ui/Screen';
import type { Round } from '../round';

interface RoundSummaryProps {
  round: Round<unknown>;
  action: Action;
  children?: ReactNode;
}

export function RoundSummary({ round, action, children }: RoundSummaryProps) {
  const { questionCount, missedQuestions } = round;
  return (
    <ScreenScroll>
      <DoubleTapGuard>
        <EmptyState
          icon={Trophy}
          tone="success"
          title={`${questionCount - missedQuestions.length} of ${questionCount} right first time`}
          message={
            missedQuestions.length > 0 ? 'You got the rest when they came back.' : 'Not one missed.'
          }
          action={action}
        />
        {children}
      </DoubleTapGuard>
    </ScreenScroll>
  );
}
