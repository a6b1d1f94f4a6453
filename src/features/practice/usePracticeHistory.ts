import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../components/ui/Toast';
import { clearPracticeEvents, countRehearsedPhrases } from '../../database/practiceRepository';
import type { LanguageCode } from '../../domain/models';
import { practiceKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';

/** Counts only while its screen has focus, so that playback elsewhere runs no query. */
export function useRehearsedCounts(code: LanguageCode | null): Record<string, number> | undefined {
  const { database } = useRuntime();
  return useQuery({
    queryKey: practiceKeys.rehearsedCounts(code),
    queryFn: () => (code ? countRehearsedPhrases(database, code) : {}),
    enabled: useIsFocused(),
  }).data;
}

export function useClearPracticeHistory(): () => void {
  const { database, queryClient } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: () => clearPracticeEvents(database),
    onSuccess: () => {
      showToast({ tone: 'success', message: 'Practice history cleared' });
      return queryClient.invalidateQueries({ queryKey: practiceKeys.all });
    },
    onError: () => showToast({ tone: 'danger', message: 'Practice history couldn’t be cleared' }),
  });
  return () => mutate();
}
