import type { SlotValues } from '../../domain/models';
import { groupBy, sortBy } from '../../utils/collections';
import { INGREDIENTS_INTENT } from '../words/wordPhrases';
import { findNumber } from './findNumber';
import type { Entry } from './indexing/entries';
import type { SearchIndex } from './indexing/searchIndex';
import type { SearchContext } from './ranking/getPriority';
import { rankEntries } from './ranking/rankEntries';
import type { Result } from './ranking/scoreInterpretation';

export const MAX_QUERY_LENGTH = 100;

export const SAY_TITLE = 'You can say';
export const NEAREST_TITLE = 'Nearest, not an exact match';
const WORD_TITLES: Record<string, string> = { menu: 'On the menu', sign: 'On signs' };

/** The best results, whatever their sections, are the first rows on the screen. */
const LEADING_COUNT = 5;
const MAX_VISIBLE_COUNT = 6;
const MAX_NEAREST_COUNT = 10;
/** Of the best result's score. */
const MIN_MATCH_SHARE = 0.35;
const MIN_NEAREST_SHARE = 0.45;

export interface ResultRow {
  entry: Entry;
  slotValues: SlotValues;
}

export interface ResultSection {
  title: string;
  rows: ResultRow[];
  /** How many rows show before "Show more". */
  visibleCount: number;
}

function getSectionTitle({ entry, isMatch }: Result): string {
  if (!isMatch) return NEAREST_TITLE;
  if (entry.kind === 'word') return WORD_TITLES[entry.word.topic] ?? 'Words';
  if (entry.kind !== 'line') return 'Places';
  return entry.line.speakerRole === 'staff' ? 'You may hear' : SAY_TITLE;
}

function filterByScore(results: Result[]): Result[] {
  const bestScore = results[0]?.score ?? 0;
  const matches = results.filter(
    ({ isMatch, score }) => isMatch && score >= bestScore * MIN_MATCH_SHARE,
  );
  const minNearestScore = Math.max(
    matches[LEADING_COUNT - 1]?.score ?? 0,
    bestScore * MIN_NEAREST_SHARE,
  );
  const nearest = results.filter(({ isMatch, score }) => !isMatch && score >= minNearestScore);
  return sortBy([...matches, ...nearest.slice(0, MAX_NEAREST_COUNT)], ({ score }) => -score);
}

/** Whether the best result shows that the query is for a line to say. Vocabulary may be spelt alike in both languages. */
function isSayQuery({ entry, isEnglish, isMatch }: Result, results: Result[]): boolean {
  if (entry.kind === 'line') return isEnglish;
  if (entry.kind !== 'word' || !isMatch) return false;
  return (
    isEnglish || (entry.word.topic === 'vocabulary' && results.some(result => result.isEnglish))
  );
}

function createSections(results: Result[]): ResultSection[] {
  const [best] = results;
  const leadingResults = results.slice(0, LEADING_COUNT);
  const isSayFirst = best && isSayQuery(best, leadingResults);
  const leadingTitles = sortBy([...new Set(leadingResults.map(getSectionTitle))], title =>
    isSayFirst && title === SAY_TITLE ? 0 : 1,
  );
  const rowsByTitle = groupBy(results, getSectionTitle);
  return [...new Set([...leadingTitles, ...rowsByTitle.keys()])].map((title, index) => {
    const rows = rowsByTitle.get(title) ?? [];
    const leadingCount = rows.filter(row => leadingResults.includes(row)).length;
    const visibleCount = index < leadingTitles.length - 1 ? leadingCount : MAX_VISIBLE_COUNT;
    return { title, rows, visibleCount };
  });
}

/** Whoever looks up a dish may need to ask what is in it. */
function addIngredientsQuestion(index: SearchIndex, results: Result[]): Result[] {
  const [best] = results;
  if (!best?.isMatch || best.entry.kind !== 'word' || best.entry.word.topic !== 'menu')
    return results;

  const id = index.entries.findIndex(
    entry => entry.kind === 'line' && entry.line.intent === INGREDIENTS_INTENT,
  );
  const entry = index.entries[id];
  if (!entry || results.some(result => result.id === id)) return results;
  return [...results, { ...best, id, entry, slotValues: {} }];
}

/** Returns no section when nothing is near `query`. */
export function searchPack(
  index: SearchIndex,
  query: string,
  context: SearchContext,
): ResultSection[] {
  const input = query.slice(0, MAX_QUERY_LENGTH).normalize('NFKC').trim();
  const results = filterByScore(rankEntries(index, input, context));
  const number = findNumber(index, input);
  if (!number) return createSections(addIngredientsQuestion(index, results));

  const rows = [number.word, ...number.parts].map(word => ({
    entry: { kind: 'word' as const, word, choices: [], names: [] },
    slotValues: {},
  }));
  const otherResults = results.filter(
    ({ entry, isMatch }) => isMatch && !(entry.kind === 'word' && entry.word.id === number.word.id),
  );
  return [{ title: 'Number', rows, visibleCount: rows.length }, ...createSections(otherResults)];
}
