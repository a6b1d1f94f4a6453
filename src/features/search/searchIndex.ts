import { toRomaji } from 'wanakana';
import type { City, LanguageCode, Venue } from '../../database/models';
import type { SearchableLine } from '../../database/phraseRepository';
import { foldRomaji, foldText } from './foldText';

export const MAX_QUERY_LENGTH = 100;

const MAX_LINE_COUNT = 40;
const MAX_PLACE_COUNT = 8;
const FIELD_SEPARATOR = '\n';
const KANA = /[\u3041-\u3096]/;

interface Entry<Item> {
  item: Item;
  /** Every searchable field, folded. Each field starts with FIELD_SEPARATOR. */
  text: string;
  /** Japanese only: the romanisation, folded by foldRomaji. */
  romaji: string;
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

interface Query {
  text: string;
  terms: string[];
  romaji: string;
}

export function createSearchIndex(
  code: LanguageCode,
  { lines, venues, cities }: SearchContent,
): SearchIndex {
  function createEntry<Item>(
    item: Item,
    fields: (string | null | undefined)[],
    romanisation: string,
  ): Entry<Item> {
    return {
      item,
      text: foldText(FIELD_SEPARATOR + fields.filter(Boolean).join(FIELD_SEPARATOR)).replaceAll(
        '-',
        '',
      ),
      romaji: code === 'ja' ? foldRomaji(foldText(romanisation)) : '',
    };
  }
  // Shorter lines come first, so that each rank starts with its closest matches.
  const shortestFirst = [...lines].sort(
    (first, second) => first.target.length - second.target.length,
  );
  return {
    code,
    lines: shortestFirst.map(line => {
      const { target, meaning, pronunciation, audioText, feminineForm } = line;
      const fields = [
        target,
        meaning,
        pronunciation,
        feminineForm?.target,
        audioText === target ? null : audioText,
      ];
      return createEntry(line, fields, pronunciation);
    }),
    venues: venues.map(venue => createEntry(venue, [venue.name, venue.localName], venue.name)),
    cities: cities.map(city => createEntry(city, [city.name], city.name)),
  };
}

function parseQuery(code: LanguageCode, input: string): Query {
  const text = foldText(input.slice(0, MAX_QUERY_LENGTH)).trim().replace(/\s+/g, ' ');
  const romanisation = KANA.test(text) ? toRomaji(text.normalize('NFC')) : text;
  return {
    text: text.replaceAll('-', ''),
    terms: text.split(/[ -]/).filter(Boolean),
    romaji: code === 'ja' ? foldRomaji(romanisation) : '',
  };
}

/** Ranks from 0 (a field starts with the query) to 3 (its terms occur apart). Null is no match. */
function rankEntry(
  { text, romaji }: Entry<unknown>,
  query: Query,
  canMatchApart: boolean,
): number | null {
  if (text.includes(query.text)) {
    if (text.includes(FIELD_SEPARATOR + query.text)) return 0;
    return text.includes(` ${query.text}`) ? 1 : 2;
  }
  if (query.romaji !== '' && romaji.includes(query.romaji))
    return romaji.startsWith(query.romaji) ? 0 : 2;
  return canMatchApart && query.terms.every(term => text.includes(term)) ? 3 : null;
}

function findMatches<Item>(
  entries: Entry<Item>[],
  query: Query,
  maxCount: number,
  getKey: (item: Item) => string,
): Item[] {
  const ranks = [0, 1, 2, 3].map(() => new Map<string, Item>());
  for (const entry of entries) {
    // Matching the terms apart is the slowest test, so it stops once its rank is full.
    const rank = rankEntry(entry, query, query.terms.length > 1 && ranks[3]?.size !== maxCount);
    const matches = rank === null ? undefined : ranks[rank];
    if (!matches || matches.size >= maxCount) continue;

    const key = getKey(entry.item);
    if (!matches.has(key)) matches.set(key, entry.item);
    if (ranks[0]?.size === maxCount) break;
  }
  return ranks.flatMap(matches => [...matches.values()]).slice(0, maxCount);
}

/** Returns null for a blank `input`. A line that repeats across scenarios is listed once. */
export function searchContent(index: SearchIndex, input: string): SearchContent | null {
  const query = parseQuery(index.code, input);
  if (query.terms.length === 0) return null;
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
