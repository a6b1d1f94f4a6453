import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../../components/ui/Toast';
import {
  addFavourite,
  listFavourites,
  listWithdrawnFavourites,
  removeFavourite,
  removeWithdrawnFavourites,
} from '../../../database/favouriteRepository';
import { completeSlotValues, getFavouriteKey } from '../../../domain/favourites';
import type { Favourite, Phrase, SlotValues } from '../../../domain/models';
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

export function useFavourite(phrase: Phrase | undefined, slotValues: SlotValues) {
  const key = phrase && getFavouriteKey({ phrase, slotValues });
  return useFavourites().data?.find(favourite => getFavouriteKey(favourite) === key);
}

export function useWithdrawnCount(): number {
  const { database } = useRuntime();
  const { data } = useQuery({
    queryKey: favouriteKeys.withdrawn(),
    queryFn: () => listWithdrawnFavourites(database),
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
    starPhrase: (phrase: Phrase, values: SlotValues) => {
      const slotValues = completeSlotValues(phrase, values);
      haptics.playTap();
      mutate(() =>
        addFavourite(database, { phrase, slotValues, createdAt: new Date().toISOString() }),
      );
    },
    unstarPhrase: (favourite: Favourite) => mutate(() => removeFavourite(database, favourite)),
    removeWithUndo: (favourite: Favourite) => {
      const action = {
        title: 'Undo',
        onPress: () => mutate(() => addFavourite(database, favourite)),
      };
      mutate(() => removeFavourite(database, favourite), {
        onSuccess: () => showToast({ tone: 'success', message: 'Removed from favourites', action }),
      });
    },
    dismissWithdrawn: () => mutate(() => removeWithdrawnFavourites(database)),
  };
}
