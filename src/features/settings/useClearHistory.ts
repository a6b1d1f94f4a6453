import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../components/ui/Toast';
import { clearPracticeHistory } from '../../database/practiceRepository';
import { practiceKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';

/** Clears the practice events, the review schedule and the recent fill-in values. */
export function useClearHistory(): () => void {
  const { database, queryClient, settingsStore } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: () => {
      settingsStore.setState({ recentSlotValues: {} });
      return clearPracticeHistory(database);
    },
    onSuccess: () => {
      showToast({ tone: 'success', message: 'Practice history cleared' });
      return queryClient.invalidateQueries({ queryKey: practiceKeys.all });
    },
    onError: () => showToast({ tone: 'danger', message: 'Practice history couldn’t be cleared' }),
  });
  return () => mutate();
}
