import type { SearchIndex } from '../indexing/searchIndex';
import { interpretEnglish } from './interpretEnglish';
import { interpretForeign } from './interpretForeign';
import type { Interpretation } from './interpretation';

const MIN_ENGLISH_SHARE = 0.6;

function isMostlyEnglish({ terms }: Interpretation): boolean {
  const isSingleWord = terms.length <= 2 && terms.filter(term => !term.isOptional).length === 1;
  const knownTerms = terms.filter(({ term, hits }, termIndex) => {
    const [hit] = hits.values();
    // The last word may be unfinished, but a single prefix could be of either language.
    if (!hit) return termIndex > 0 && termIndex === terms.length - 1 && term.length <= 2;
    return !hit.isCorrected && (hit.term === term || !isSingleWord);
  });
  return knownTerms.length > terms.length * MIN_ENGLISH_SHARE;
}

/** Reads `input` both as English and as the pack's language. */
export function interpretQuery(index: SearchIndex, input: string): Interpretation[] {
  const english = interpretEnglish(index, input);
  const isUnlikely = isMostlyEnglish(english);
  const isAmbiguous = english.terms.every(({ hits, isOptional }) => isOptional || hits.size > 0);
  return [
    english,
    ...interpretForeign(index, input, !isUnlikely).map(interpretation => ({
      ...interpretation,
      isUnlikely,
      isAmbiguous,
    })),
  ];
}
