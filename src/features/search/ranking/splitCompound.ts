import type { SearchIndex } from '../indexing/searchIndex';
import { removeEnding } from '../text/soundKeys';

const MAX_PART_LENGTH = 16;
const MIN_COMPOUND_PART_LENGTH = 4;
/** A known part costs the logarithm of its rarity, which is at most about 9. */
const UNKNOWN_LETTER_COST = 4;

interface Split {
  cost: number;
  /** Text between two known parts is one unknown part. */
  parts: string[];
  endsUnknown: boolean;
}

/** Splits a compound, or Japanese without spaces, into the likeliest sound keys. */
export function splitCompound({ code, entries, keyCounts }: SearchIndex, key: string): string[] {
  const minLength = code === 'ja' ? 1 : MIN_COMPOUND_PART_LENGTH;
  let best: Split = { cost: 0, parts: [], endsUnknown: false };
  const bestByEnd = [best];
  for (let end = 1; end <= key.length; end++) {
    const knownParts = best.endsUnknown ? best.parts.slice(0, -1) : best.parts;
    const unknownPart = key.slice(knownParts.join('').length, end);
    best = {
      cost: best.cost + UNKNOWN_LETTER_COST,
      parts: [...knownParts, unknownPart],
      endsUnknown: true,
    };
    for (let start = Math.max(0, end - MAX_PART_LENGTH); start <= end - minLength; start++) {
      const previous = bestByEnd[start];
      const part = key.slice(start, end);
      const count = keyCounts.get(removeEnding(code, part));
      if (!previous || !count) continue;

      const cost = previous.cost + Math.log(entries.length / count);
      if (cost < best.cost) {
        best = { cost, parts: [...previous.parts, part], endsUnknown: false };
      }
    }
    bestByEnd.push(best);
  }
  return best.parts;
}
