import { holdsInCountry } from '../../../domain/countries';
import { dedupeBy } from '../../../utils/collections';
import type { Entry } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { KANJI } from '../text/soundKeys';
import type { SearchContext } from './getPriority';
import { readQuery } from './readQuery';
import { type Result, scoreReading } from './scoreReading';

const MAX_RESULT_COUNT = 80;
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
function compareSpelling(result: Result, input: string): Result {
  if (result.isEnglish) return result;
  const spelling = input.toLowerCase().replace(/[\s.?!。？！]+$/, '');
  if (getTarget(result.entry).toLowerCase().includes(spelling)) {
    return { ...result, score: result.score * SPELLING_BONUS };
  }
  return input.match(KANJI) ? { ...result, isMatch: false } : result;
}

/** Returns the best results first. A line that repeats across scenarios is listed once. */
export function rankEntries(index: SearchIndex, input: string, context: SearchContext): Result[] {
  const results = readQuery(index, input)
    .flatMap(reading => keepBest(scoreReading(index, reading, context)))
    .filter(({ entry }) => isInCountry(entry, context.countryCode))
    .map(result => compareSpelling(result, input));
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
