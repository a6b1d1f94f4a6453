import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../../components/ui/Toast';
import {
  addFavourite,
  listFavourites,
  listWithdrawnFavouriteLanguages,
  removeFavourite,
  removeWithdrawnFavourites,
} from '../../../database/favouriteRepository';
import type { Favourite, Phrase } from '../../../domain/models';
import { favouriteKeys } from '../../../runtime/queryKeys';
import { useRuntime } from '../../../runtime/useRuntime';

/** The caller does not re-render while `isSubscribed` is false. */
export function useFavourites(isSubscribed = true) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: favouriteKeys.list(),
    queryFn: () => listFavourites(database),
    subscribed: isSubscribed,
  });
}

export function useIsFavourite(phraseId: string): boolean {
  return useFavourites().data?.some(({ phrase }) => phrase.id === phraseId) ?? false;
}

export function useWithdrawnCount(): number {
  const { database } = useRuntime();
  const { data } = useQuery({
    queryKey: favouriteKeys.withdrawn(),
    queryFn: () => listWithdrawnFavouriteLanguages(database),
  });
  return data?.length ?? 0;
}

export function useFavouriteActions() {
  const { database, haptics, queryClient } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: favouriteKeys.all }),
    onError: () => showToast({ tone: 'danger', message: 'Your favourites couldn’t be saved' }),
  });
  return {
    starPhrase: (phrase: Phrase) => {
      haptics.playTap();
      mutate(() => addFavourite(database, { phrase, createdAt: new Date().toISOString() }));
    },
    unstarPhrase: (phrase: Phrase) => mutate(() => removeFavourite(database, phrase.id)),
    removeWithUndo: (favourite: Favourite) => {
      const action = {
        title: 'Undo',
        onPress: () => mutate(() => addFavourite(database, favourite)),
      };
      mutate(() => removeFavourite(database, favourite.phrase.id), {
        onSuccess: () => showToast({ tone: 'success', message: 'Removed from favourites', action }),
      });
    },
    dismissWithdrawn: () => mutate(() => removeWithdrawnFavourites(database)),
  };
}
