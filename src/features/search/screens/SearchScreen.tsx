import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import type { LanguageCode } from '../../../database/models';
import { listSearchableLines } from '../../../database/phraseRepository';
import { listCities, listLanguageVenues } from '../../../database/placeRepository';
import type { RootScreenProps } from '../../../navigation/types';
import { queryScopes } from '../../../runtime/queryClient';
import { useRuntime } from '../../../runtime/useRuntime';
import type { Database } from '../../../services/Database';
import { getVenueSource } from '../../phrases/phraseSource';
import { createSearchIndex, searchContent } from '../searchIndex';
import { SearchView } from './SearchScreen.view';

async function loadSearchIndex(database: Database, code: LanguageCode) {
  const [lines, venues, cities] = await Promise.all([
    listSearchableLines(database, code),
    listLanguageVenues(database, code),
    listCities(database),
  ]);
  return createSearchIndex(code, {
    lines,
    venues,
    cities: cities.filter(city => city.languageCode === code),
  });
}

export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>) {
  const { languageCode } = route.params;
  const { database } = useRuntime();
  const {
    data: index,
    isError,
    refetch,
  } = useQuery({
    queryKey: [queryScopes.content, 'searchIndex', languageCode],
    queryFn: () => loadSearchIndex(database, languageCode),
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
      onBack={() => navigation.goBack()}
    />
  );
}
