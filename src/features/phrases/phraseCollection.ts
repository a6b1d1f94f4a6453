import { getCountryName, holdsInCountry } from '../../domain/countries';
import { getFavouriteKey } from '../../domain/favourites';
import type { Favourite, Phrase, Scenario, SlotValues, Venue } from '../../domain/models';
import { type CardEntry, matchesRestriction } from '../../domain/people';
import { dedupeBy, groupBy, sortBy } from '../../utils/collections';
import { formatList } from '../../utils/format';

export const START_TITLE = 'Start here';
/** More would push the key phrases too far down. */
const MAX_PHRASES_PER_ENTRY = 2;
/** About two screens. */
const MAX_SECTION_ROW_COUNT = 14;

/** Everything that one phrase list shows. */
export interface PhraseCollection {
  scenario: Scenario;
  venue: Venue | null;
  venuePhrases: Phrase[];
  scenarioPhrases: Phrase[];
  /** The general allergy phrases of a schema 1 pack, which cannot make a food card. */
  dietaryPhrases: Phrase[];
}

export interface PhraseSection {
  title: string;
  rows: { phrase: Phrase; slotValues: SlotValues }[];
}

interface Traveller {
  countryCode: string | null;
  favourites: Favourite[];
  foodEntries: CardEntry[];
  hasCards: boolean;
}

// One shared object keeps the memoised rows from rendering again.
const DEFAULT_VALUES: SlotValues = {};

function createRows(phrases: Phrase[]): PhraseSection['rows'] {
  return phrases.map(phrase => ({ phrase, slotValues: DEFAULT_VALUES }));
}

function splitSection({ title, rows }: PhraseSection): PhraseSection[] {
  const partCount = Math.max(1, Math.ceil(rows.length / MAX_SECTION_ROW_COUNT));
  return Array.from({ length: partCount }, (_part, index) => ({
    title: index === 0 ? title : `${title} ${index + 1}`,
    rows: rows.slice(index * MAX_SECTION_ROW_COUNT, (index + 1) * MAX_SECTION_ROW_COUNT),
  }));
}

/** The venue's most useful phrase, then the scenario's key phrases. */
function listLeadingPhrases(
  { venue, venuePhrases, scenarioPhrases }: PhraseCollection,
  countryCode: string | null,
): Phrase[] {
  const venuePhrase = venuePhrases.find(
    phrase => phrase.speakerRole === 'traveller' && !phrase.isSmallTalk,
  );
  const keyPhrases = scenarioPhrases.filter(
    phrase => phrase.isKeyPhrase && holdsInCountry(phrase, venue?.countryCode ?? countryCode),
  );
  return [...(venuePhrase ? [venuePhrase] : []), ...keyPhrases];
}

export function createPhraseSections(
  collection: PhraseCollection,
  { countryCode, favourites, foodEntries, hasCards }: Traveller,
): PhraseSection[] {
  const { scenario, venue, venuePhrases, dietaryPhrases } = collection;
  const scenarioPhrases = collection.scenarioPhrases.filter(phrase =>
    holdsInCountry(phrase, venue?.countryCode ?? countryCode),
  );
  const cardPhrases = foodEntries.flatMap(entry =>
    [...venuePhrases, ...scenarioPhrases, ...dietaryPhrases]
      .filter(({ dietaryRestriction: key }) => key && matchesRestriction(entry, key))
      .slice(0, MAX_PHRASES_PER_ENTRY),
  );
  const startRows = [
    ...createRows(cardPhrases),
    ...favourites.filter(({ phrase }) => [scenario.id, venue?.id].includes(phrase.ownerId)),
    ...createRows(listLeadingPhrases(collection, countryCode)),
  ];
  const namedSections = groupBy(scenarioPhrases, phrase => phrase.section ?? scenario.title);
  return [
    { title: START_TITLE, rows: dedupeBy(startRows, getFavouriteKey) },
    {
      title: 'At this venue',
      rows: createRows(sortBy(venuePhrases, phrase => (phrase.isSmallTalk ? 1 : 0))),
    },
    ...[...namedSections].map(([title, phrases]) => ({ title, rows: createRows(phrases) })),
  ]
    .filter(({ title, rows }) => rows.length > 0 || (title === START_TITLE && hasCards))
    .flatMap(splitSection);
}

/** The venue's note, then those of the scenario that hold in the country. */
export function listNotes({ scenario, venue }: PhraseCollection, countryCode: string | null) {
  const countryNotes = (scenario.countryNotes ?? [])
    .filter(note => holdsInCountry(note, venue?.countryCode ?? countryCode))
    .map(note => `${formatList(note.countryCodes.map(getCountryName))}: ${note.text}`);
  return [venue?.note, scenario.note, ...countryNotes].flatMap(note => note ?? []);
}
