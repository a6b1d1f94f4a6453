import type { SearchIndex } from '../indexing/searchIndex';
import { readEnglish } from './readEnglish';
import { readForeign } from './readForeign';
import type { Reading } from './reading';

const MIN_ENGLISH_SHARE = 0.6;

function isSurelyEnglish({ terms }: Reading): boolean {
  const isLoneWord = terms.length <= 2 && terms.filter(term => !term.isOptional).length === 1;
  const knownTerms = terms.filter(({ term, hits }, termIndex) => {
    const [hit] = hits.values();
    // The last word may be unfinished, but a lone beginning could be of either language.
    if (!hit) return termIndex > 0 && termIndex === terms.length - 1 && term.length <= 2;
    return !hit.isCorrected && (hit.term === term || !isLoneWord);
  });
  return knownTerms.length > terms.length * MIN_ENGLISH_SHARE;
}

/** Reads `input` both as English and as the pack's language. */
export function readQuery(index: SearchIndex, input: string): Reading[] {
  const english = readEnglish(index, input);
  const isUnlikely = isSurelyEnglish(english);
  return [
    english,
    ...readForeign(index, input, !isUnlikely).map(reading => ({ ...reading, isUnlikely })),
  ];
}
