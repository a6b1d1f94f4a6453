import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { DURATION_WITH_ACTION_MS, showToast } from '../../../components/ui/Toast';
import {
  addFavourite,
  listFavourites,
  listWithdrawnFavourites,
  removeFavourite,
  removeWithdrawnFavourites,
  type WithdrawnFavourite,
} from '../../../database/favouriteRepository';
import { completeSlotValues, getFavouriteKey } from '../../../domain/favourites';
import type { Favourite, Phrase, SlotValues } from '../../../domain/models';
import { favouriteKeys } from '../../../runtime/queryKeys';
import { useRuntime } from '../../../runtime/useRuntime';
import { dedupeBy } from '../../../utils/collections';
import { formatCount } from '../../../utils/format';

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

export function useWithdrawnFavourites(): WithdrawnFavourite[] {
  const { database } = useRuntime();
  const { data } = useQuery({
    queryKey: favouriteKeys.withdrawn(),
    queryFn: () => listWithdrawnFavourites(database),
  });
  return data ?? [];
}

export function useFavouriteActions() {
  const { database, haptics, queryClient } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: favouriteKeys.all }),
    onError: () => showToast({ tone: 'danger', message: 'Your favourites couldn’t be saved' }),
  });
  const removal = useRef<{ favourites: Favourite[]; timer?: ReturnType<typeof setTimeout> }>({
    favourites: [],
  });

  /** A removal made while the toast shows joins it, so that Undo restores them all. */
  function offerUndo(favourite: Favourite) {
    const favourites = dedupeBy([...removal.current.favourites, favourite], getFavouriteKey);
    const clearRemoval = () => (removal.current.favourites = []);
    clearTimeout(removal.current.timer);
    removal.current = { favourites, timer: setTimeout(clearRemoval, DURATION_WITH_ACTION_MS) };
    const restoreFavourites = () => {
      clearRemoval();
      for (const removed of favourites) mutate(() => addFavourite(database, removed));
    };
    showToast({
      tone: 'success',
      message: `Removed ${formatCount(favourites.length, 'favourite')}`,
      action: { title: 'Undo', onPress: restoreFavourites },
    });
  }

  return {
    starPhrase: (phrase: Phrase, values: SlotValues) => {
      const slotValues = completeSlotValues(phrase, values);
      haptics.playTap();
      mutate(() =>
        addFavourite(database, { phrase, slotValues, createdAt: new Date().toISOString() }),
      );
    },
    unstarPhrase: (favourite: Favourite) => mutate(() => removeFavourite(database, favourite)),
    removeWithUndo: (favourite: Favourite) =>
      mutate(() => removeFavourite(database, favourite).then(() => offerUndo(favourite))),
    dismissWithdrawn: () => mutate(() => removeWithdrawnFavourites(database)),
  };
}
