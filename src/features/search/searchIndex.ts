import type { SearchableLine } from '../../database/phraseRepository';
import type { City, LanguageCode, Venue } from '../../domain/models';
import { createLooseKey, foldText, getLooseKeyInput, separateWords } from './foldText';
import { parseQuery, type Query } from './parseQuery';

const MAX_LINE_COUNT = 40;
const MAX_PLACE_COUNT = 8;
const FIELD_START = '\n';

/** Lower is better. */
const RANKS = { fieldStart: 0, wholeWords: 1, wordStart: 2, anywhere: 3, termsApart: 4 };

interface Entry<Item> {
  item: Item;
  /** Every searchable field, folded, with a space on both sides of each word. */
  text: string;
  looseKey: string;
}

export interface SearchContent {
  lines: SearchableLine[];
  venues: Venue[];
  cities: City[];
}

export interface SearchIndex {
  code: LanguageCode;
  lines: Entry<SearchableLine>[];
  venues: Entry<Venue>[];
  cities: Entry<City>[];
}

export function createSearchIndex(
  code: LanguageCode,
  { lines, venues, cities }: SearchContent,
): SearchIndex {
  function createEntry<Item>(
    item: Item,
    fields: (string | null | undefined)[],
    looseKeyInput: string,
  ): Entry<Item> {
    const text = `${FIELD_START} ${fields.filter(Boolean).join(` ${FIELD_START} `)} `;
    return {
      item,
      text: separateWords(foldText(text)),
      looseKey: createLooseKey(code, foldText(looseKeyInput)),
    };
  }
  function createLineEntry(line: SearchableLine) {
    const { target, meaning, pronunciation, audioText, feminineForm } = line;
    const fields = [
      target,
      meaning,
      pronunciation,
      feminineForm?.target,
      audioText === target ? null : audioText,
    ];
    return createEntry(line, fields, getLooseKeyInput(code, line));
  }
  function createPlaceEntry<Place extends City | Venue>(place: Place) {
    return createEntry(
      place,
      [place.name, place.localName],
      `${place.name} ${place.localName ?? ''}`,
    );
  }
  // Shorter lines come first, so that each rank starts with its closest matches.
  const shortestFirst = [...lines].sort(
    (first, second) => first.target.length - second.target.length,
  );
  return {
    code,
    lines: shortestFirst.map(createLineEntry),
    venues: venues.map(createPlaceEntry),
    cities: cities.map(createPlaceEntry),
  };
}

/** Returns a function that gives an entry's rank, or null when it has none up to `worstRank`. */
function createRanker({ text: queryText, terms, looseKey: queryKey }: Query) {
  const wordStart = ` ${queryText}`;
  const wholeWords = `${wordStart} `;
  const fieldStart = FIELD_START + wholeWords;

  return ({ text, looseKey }: Entry<unknown>, worstRank: number): number | null => {
    if (text.includes(wordStart)) {
      if (!text.includes(wholeWords)) return RANKS.wordStart;
      return text.includes(fieldStart) ? RANKS.fieldStart : RANKS.wholeWords;
    }
    if (worstRank < RANKS.anywhere) return null;
    if (queryKey !== null && looseKey.includes(queryKey)) {
      return looseKey.startsWith(queryKey) ? RANKS.wordStart : RANKS.anywhere;
    }
    if (text.includes(queryText)) return RANKS.anywhere;
    if (worstRank < RANKS.termsApart || terms.length === 0) return null;
    return terms.every(term => text.includes(term)) ? RANKS.termsApart : null;
  };
}

function findMatches<Item>(
  entries: Entry<Item>[],
  query: Query,
  maxCount: number,
  getKey: (item: Item) => string,
): Item[] {
  const rankEntry = createRanker(query);
  const matchesByRank = Object.values(RANKS).map(() => new Map<string, Item>());
  // Once a rank is full, only a better one can change the result.
  let worstRank = RANKS.termsApart;
  for (const entry of entries) {
    const rank = rankEntry(entry, worstRank);
    if (rank === null || rank > worstRank) continue;

    const matches = matchesByRank[rank];
    const key = getKey(entry.item);
    if (matches && !matches.has(key)) matches.set(key, entry.item);
    if (matches?.size === maxCount) worstRank = rank - 1;
    if (worstRank < 0) break;
  }
  return matchesByRank.flatMap(matches => [...matches.values()]).slice(0, maxCount);
}

/** Returns null for a blank `input`. A line that repeats across scenarios is listed once. */
export function searchContent(index: SearchIndex, input: string): SearchContent | null {
  const query = parseQuery(index.code, input);
  if (query.text === '') return null;
  return {
    lines: findMatches(
      index.lines,
      query,
      MAX_LINE_COUNT,
      line => `${line.target} ${line.meaning}`,
    ),
    venues: findMatches(index.venues, query, MAX_PLACE_COUNT, venue => venue.id),
    cities: findMatches(index.cities, query, MAX_PLACE_COUNT, city => city.id),
  };
}
