import { useDeferredValue, useMemo, useState } from 'react';
import { getVenueSource } from '../../../domain/phraseSource';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useSetting } from '../../../runtime/useSettings';
import { usePhraseActions } from '../../phrases/hooks/usePhraseActions';
import { searchPack } from '../searchPack';
import { useSearchIndex } from '../useSearchIndex';
import { SearchView } from './SearchScreen.view';

export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>) {
  const { languageCode, scenarioId, venueId } = route.params;
  const { data: index, isError, refetch } = useSearchIndex(languageCode);
  const countryCode = useContentCountryCode(languageCode);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => {
    if (deferredQuery.trim() === '') return null;
    const ownerIds = [scenarioId, venueId].filter(id => id !== undefined);
    return index && searchPack(index, deferredQuery, { countryCode, ownerIds });
  }, [index, deferredQuery, countryCode, scenarioId, venueId]);

  return (
    <SearchView
      languageCode={languageCode}
      query={query}
      results={{ data: sections, isError, refetch }}
      people={useSetting('people')}
      actions={{
        ...usePhraseActions(),
        onOpenWord: word => navigation.navigate('Word', { languageCode, wordId: word.id }),
        onOpenVenue: venue => navigation.navigate('PhraseList', getVenueSource(venue)),
        onOpenCity: city => navigation.navigate('City', { cityId: city.id, cityName: city.name }),
      }}
      onChangeQuery={setQuery}
      onBack={() => closeScreen(navigation)}
    />
  );
}
