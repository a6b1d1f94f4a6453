import { useMemo } from 'react';
import { getFavouriteKey } from '../../../domain/favourites';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useSetting } from '../../../runtime/useSettings';
import { appliesIn, listCardSummaries, listEntries } from '../../cards/cardKinds';
import { createPhraseSections, listNotes, type PhraseCollection } from '../phraseCollection';
import { useFavourites } from './useFavourites';

/** Arranges `collection` for the traveller's country, cards and favourites. */
export function usePhraseSections(collection: PhraseCollection | null | undefined) {
  const countryCode = useContentCountryCode(collection?.scenario.languageCode);
  const people = useSetting('people');
  const address = useSetting('stayAddress');
  const { data } = useFavourites();

  return useMemo(() => {
    const favourites = data ?? [];
    const starredKeys = new Set(favourites.map(getFavouriteKey));
    if (!collection) return { sections: [], notes: [], cards: [], starredKeys };

    const cards = listCardSummaries(people, address).filter(({ kind }) =>
      appliesIn(collection.scenario, kind),
    );
    const sections = createPhraseSections(collection, {
      countryCode,
      favourites,
      // Dietary phrases are in the first person, so a companion's entries must not select them.
      foodEntries: people
        .filter(({ relation }) => relation === 'self')
        .flatMap(person => listEntries(person, 'food')),
      hasCards: cards.length > 0,
    });
    return { sections, notes: listNotes(collection, countryCode), cards, starredKeys };
  }, [collection, countryCode, people, address, data]);
}
