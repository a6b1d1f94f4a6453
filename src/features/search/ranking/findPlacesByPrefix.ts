import { removeSeparators } from '../text/soundKeys';
import type { SearchIndex } from '../indexing/searchIndex';
import type { Result } from './scoreInterpretation';

const MIN_PREFIX_LENGTH = 3;
const MAX_PLACE_COUNT = 3;
/** Below a line that matches, since "car" is also the start of Carcassonne. */
const BASE_SCORE = 0.5;
const MENTION_BONUS = 1.02;

function mentionsPlace({ entry, slotValues }: Result, nameKey: string): boolean {
  if (entry.kind !== 'line') return false;
  const texts = [entry.line.english, ...Object.values(slotValues).map(String)];
  return entry.line.isVenueLine ?? texts.some(text => removeSeparators(text).includes(nameKey));
}

/** Scores the places whose name starts with `input` above the `results` that mention them. */
export function findPlacesByPrefix(index: SearchIndex, input: string, results: Result[]): Result[] {
  const prefix = removeSeparators(input);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];

  return index.places
    .flatMap(({ id, entry }) => {
      const nameKey = entry.nameKeys.find(key => key.startsWith(prefix));
      return nameKey ? { id, entry, nameKey } : [];
    })
    .sort((first, second) => first.nameKey.length - second.nameKey.length)
    .slice(0, MAX_PLACE_COUNT)
    .map(({ id, entry, nameKey }) => {
      const mentionScore = results.find(result => mentionsPlace(result, nameKey))?.score ?? 0;
      const score = Math.max(BASE_SCORE, mentionScore * MENTION_BONUS);
      return { id, entry, slotValues: {}, score, isEnglish: true, isMatch: true };
    });
}
