import type { Review } from '../../database/reviewRepository';
import { holdsInCountry } from '../../domain/countries';
import type { Favourite, Phrase, Scenario, SlotValues } from '../../domain/models';
import { type LineContext, resolveLine } from '../../domain/resolveLine';
import { dedupeBy, groupBy, sortBy } from '../../utils/collections';

/** The groups of scenarios that every trip needs. */
const CORE_GROUPS = ['universal', 'essentials'];

interface DeckContent {
  scenarios: Scenario[];
  keyPhrases: Phrase[];
  favourites: Favourite[];
  playedPhraseIds: string[];
  reviews: Review[];
}

export interface DeckItem {
  phrase: Phrase;
  /** The values of each favourite of the phrase. Empty for a key phrase that is not starred. */
  starredValues: SlotValues[];
  /** Undefined before the first review. */
  review: Review | undefined;
}

/** Takes one phrase from each core scenario in turn, in pack order, and then from the others. */
function sortKeyPhrases({ scenarios, keyPhrases }: DeckContent): Phrase[] {
  const phrasesByOwner = groupBy(keyPhrases, phrase => phrase.ownerId);
  const rankedPhrases = scenarios.flatMap(({ id, group }) => {
    const offset = CORE_GROUPS.includes(group) ? 0 : keyPhrases.length;
    return (phrasesByOwner.get(id) ?? []).map((phrase, index) => ({
      phrase,
      rank: offset + index,
    }));
  });
  return sortBy(rankedPhrases, ({ rank }) => rank).map(({ phrase }) => phrase);
}

/** Lists the phrases in order of introduction: favourites, played key phrases, then the rest. */
export function createDeck(
  content: DeckContent,
  context: LineContext,
  countryCode: string | null,
): DeckItem[] {
  const favourites = content.favourites.filter(
    ({ phrase, slotValues }) =>
      phrase.languageCode === context.languageCode && resolveLine(phrase, slotValues, context),
  );
  const favouritesByPhrase = groupBy(favourites, ({ phrase }) => phrase.id);
  const reviewsByPhrase = new Map(content.reviews.map(review => [review.phraseId, review]));
  const playedIds = new Set(content.playedPhraseIds);
  const keyPhrases = sortBy(
    sortKeyPhrases(content).filter(phrase => holdsInCountry(phrase, countryCode)),
    ({ id }) => (playedIds.has(id) ? 0 : 1),
  );
  const phrases = [...favourites.map(({ phrase }) => phrase), ...keyPhrases];
  return dedupeBy(phrases, ({ id }) => id).map(phrase => ({
    phrase,
    starredValues: favouritesByPhrase.get(phrase.id)?.map(({ slotValues }) => slotValues) ?? [],
    review: reviewsByPhrase.get(phrase.id),
  }));
}
