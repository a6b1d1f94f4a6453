import { holdsInCountry } from '../../../domain/countries';
import { dedupeBy } from '../../../utils/collections';
import type { Entry } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { compareSpelling } from './compareSpelling';
import type { SearchContext } from './getPriority';
import { readQuery } from './readQuery';
import { type Result, scoreReading } from './scoreReading';

const MAX_RESULT_COUNT = 80;
/** Keeps the many fill-ins of one item from crowding out everything else. */
const REPEATED_ITEM_FACTOR = 0.95;

function isInCountry(entry: Entry, countryCode: string | null): boolean {
  if (entry.kind === 'line') return holdsInCountry(entry.line, countryCode);
  return entry.kind !== 'word' || holdsInCountry(entry.word, countryCode);
}

function keepBest(results: Result[]): Result[] {
  return results.sort((first, second) => second.score - first.score).slice(0, MAX_RESULT_COUNT);
}

/** Returns the best results first. A line that repeats across scenarios is listed once. */
export function rankEntries(index: SearchIndex, input: string, context: SearchContext): Result[] {
  const results = readQuery(index, input)
    .flatMap(reading =>
      compareSpelling(keepBest(scoreReading(index, reading, context)), reading, input),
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
