import { holdsInCountry } from '../../../domain/countries';
import { dedupeBy } from '../../../utils/collections';
import type { Entry } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { listKanjiTerms } from '../text/soundKeys';
import type { SearchContext } from './getPriority';
import { type Reading, readQuery } from './readQuery';
import { type Result, scoreReading } from './scoreReading';

const MAX_RESULT_COUNT = 80;
const JAPANESE_NEGATION = /ない|ません|禁|不|無/;
const UNLIKELY_FACTOR = 0.5;
const SPELLING_BONUS = 1.15;
/** Keeps the many fill-ins of one item from crowding out everything else. */
const REPEATED_ITEM_FACTOR = 0.95;

function getTarget(entry: Entry): string {
  if (entry.kind === 'line') return entry.line.target;
  if (entry.kind === 'word') return entry.word.target;
  if (entry.kind === 'item') return '';
  const { name, localName } = entry.kind === 'venue' ? entry.venue : entry.city;
  return `${name} ${localName ?? ''}`;
}

function isInCountry(entry: Entry, countryCode: string | null): boolean {
  if (entry.kind === 'line') return holdsInCountry(entry.line, countryCode);
  return entry.kind !== 'word' || holdsInCountry(entry.word, countryCode);
}

function keepBest(results: Result[]): Result[] {
  return results.sort((first, second) => second.score - first.score).slice(0, MAX_RESULT_COUNT);
}

/** Sound keys and single kanji are lossy, so the query's exact spelling decides between their hits. */
function compareSpelling(result: Result, reading: Reading, input: string): Result {
  if (reading.isEnglish) return result;
  const spelling = input.toLowerCase().replace(/[\s.?!。？！]+$/, '');
  const target = getTarget(result.entry).toLowerCase();
  if (target.includes(spelling)) {
    return { ...result, score: result.score * (reading.isUnlikely ? 1 : SPELLING_BONUS) };
  }
  if (reading.isUnlikely)
    return { ...result, score: result.score * UNLIKELY_FACTOR, isMatch: false };
  const isOpposite =
    listKanjiTerms(input).length > 0 &&
    JAPANESE_NEGATION.test(input) !== JAPANESE_NEGATION.test(target);
  return isOpposite ? { ...result, isMatch: false } : result;
}

/** Returns the best results first. A line that repeats across scenarios is listed once. */
export function rankEntries(index: SearchIndex, input: string, context: SearchContext): Result[] {
  const results = readQuery(index, input)
    .flatMap(reading =>
      keepBest(scoreReading(index, reading, context))
        .filter(({ isMatch }) => isMatch || !reading.isUnlikely)
        .map(result => compareSpelling(result, reading, input)),
    )
    .filter(({ entry }) => isInCountry(entry, context.countryCode));
  const itemCounts = new Map<string, number>();
  const distinctResults = dedupeBy(keepBest(results), ({ id, entry }) =>
    entry.kind === 'line' ? `${entry.line.speakerRole} ${entry.line.target}` : id,
  );
  return keepBest(
    distinctResults.map(result => {
      const itemKey = Object.values(result.slotValues).join();
      const itemCount = itemKey ? (itemCounts.get(itemKey) ?? 0) : 0;
      itemCounts.set(itemKey, itemCount + 1);
      return { ...result, score: result.score * REPEATED_ITEM_FACTOR ** itemCount };
    }),
  );
}
