import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { getVenueSource } from '../../../domain/phraseSource';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { contentKeys } from '../../../runtime/queryKeys';
import { useRuntime } from '../../../runtime/useRuntime';
import { loadSearchContent } from '../loadSearchContent';
import { createSearchIndex, searchContent } from '../searchIndex';
import { SearchView } from './SearchScreen.view';

export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>) {
  const { languageCode } = route.params;
  const { database } = useRuntime();
  const {
    data: index,
    isError,
    refetch,
  } = useQuery({
    queryKey: contentKeys.searchIndex(languageCode),
    queryFn: async () =>
      createSearchIndex(languageCode, await loadSearchContent(database, languageCode)),
    structuralSharing: false,
  });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => index && searchContent(index, deferredQuery),
    [index, deferredQuery],
  );

  return (
    <SearchView
      languageCode={languageCode}
      query={query}
      results={{ data: query === '' ? null : results, isError, refetch }}
      onChangeQuery={setQuery}
      onOpenPhrase={phraseId => navigation.navigate('PhraseDetail', { phraseId })}
      onOpenVenue={venue => navigation.navigate('PhraseList', getVenueSource(venue))}
      onOpenCity={city => navigation.navigate('City', { cityId: city.id, cityName: city.name })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
