import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LoadState } from '../../components/ui/Loadable';
import { listFlaggedPhrases } from '../../database/phraseRepository';
import { listPlayedPhraseIds } from '../../database/practiceRepository';
import { listReviews } from '../../database/reviewRepository';
import type { LanguageCode } from '../../domain/models';
import { contentKeys, practiceKeys } from '../../runtime/queryKeys';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useContentCountryCode } from '../../runtime/useCountryCode';
import { useLineContext } from '../../runtime/useLineContext';
import { useRuntime } from '../../runtime/useRuntime';
import { useFavourites } from '../phrases/hooks/useFavourites';
import { useScenarios } from '../scenarios/catalogQueries';
import { createDeck, type DeckItem } from './deck';

/** Reads the history only while its screen has focus, so that playback elsewhere runs no query. */
export function useDeck(code: LanguageCode): LoadState<DeckItem[]> {
  const { database } = useRuntime();
  const context = useLineContext(code);
  const countryCode = useContentCountryCode(code);
  const scenarios = useScenarios(code);
  const favourites = useFavourites();
  const keyPhrases = useContentQuery(contentKeys.keyPhrases(code), () =>
    listFlaggedPhrases(database, code, 'isKeyPhrase'),
  );
  const history = useQuery({
    queryKey: practiceKeys.history(code),
    queryFn: async () => ({
      playedPhraseIds: await listPlayedPhraseIds(database, code),
      reviews: await listReviews(database, code),
    }),
    enabled: useIsFocused(),
  });

  const data = useMemo(() => {
    if (!context.data || !scenarios.data || !favourites.data || !keyPhrases.data || !history.data)
      return undefined;
    const content = {
      ...history.data,
      scenarios: scenarios.data,
      favourites: favourites.data,
      keyPhrases: keyPhrases.data,
    };
    return createDeck(content, context.data, countryCode);
  }, [context.data, countryCode, scenarios.data, favourites.data, keyPhrases.data, history.data]);
  const failedQuery = [context, scenarios, favourites, keyPhrases, history].find(
    query => query.isError,
  );
  return { data, isError: failedQuery !== undefined, refetch: failedQuery?.refetch };
}
