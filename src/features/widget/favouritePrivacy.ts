import { completeSlotValues } from '../../domain/favourites';
import { LANGUAGES } from '../../domain/languages';
import type { Favourite, LanguageCode } from '../../domain/models';
import { type CardEntry, matchesRestriction, type Person } from '../../domain/people';
import { listEntries } from '../cards/cardKinds';

const FALLBACK = 'the widget shows everyday phrases';
const PRIVACY_RULE =
  'Favourites that name something you typed, or something on a card, stay off the lock screen';

function namesCardEntry({ phrase, slotValues }: Favourite, person: Person): boolean {
  const values = Object.values(completeSlotValues(phrase, slotValues));
  const { dietaryRestriction, english } = phrase;
  const isSlotValue = ({ key }: CardEntry) => key !== null && values.includes(key);
  const isRestriction = (entry: CardEntry) =>
    dietaryRestriction && matchesRestriction(entry, dietaryRestriction);
  // Food is left out of the text match: ordering a coffee with milk reveals no intolerance.
  const isInText = ({ label }: CardEntry) => english.toLowerCase().includes(label.toLowerCase());
  return (
    person.entries.some(entry => isSlotValue(entry) || isRestriction(entry)) ||
    [...listEntries(person, 'health'), ...listEntries(person, 'access')].some(isInText)
  );
}

/** Anyone can read a lock screen, so typed text and the entries of cards stay off it. */
export function canShowOnWidget(favourite: Favourite, people: Person[]): boolean {
  return (
    Object.values(favourite.slotValues).every(value => typeof value === 'string') &&
    !people.some(person => namesCardEntry(favourite, person))
  );
}

/** Says why the widget shows other phrases than `favourites`. Undefined when it shows them all. */
export function explainFavouritesSource(
  favourites: Favourite[],
  code: LanguageCode,
  people: Person[],
): string | undefined {
  if (favourites.length === 0)
    return `You have no ${LANGUAGES[code].name} favourites, so ${FALLBACK} until you star one.`;
  const shownCount = favourites.filter(favourite => canShowOnWidget(favourite, people)).length;
  if (shownCount === favourites.length) return undefined;
  return shownCount > 0 ? `${PRIVACY_RULE}.` : `${PRIVACY_RULE}, so ${FALLBACK}.`;
}
