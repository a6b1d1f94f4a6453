import { ALLERGEN_LABELS } from '../../../domain/people';
import type { LineEntry } from '../indexing/entries';
import { NEGATION } from '../text/englishTerms';
import type { Interpretation } from './interpretation';
import type { Result } from './scoreInterpretation';

const NEGATED_FACTOR = 0.88;
const QUESTION_FACTOR = 0.85;
const UNNAMED_CONDITION_FACTOR = 0.84;
const UNNAMED_HEALTH_SLOT_FACTOR = 0.75;
/** For each default that a fill-in adds to the values that the query names. */
const DEFAULT_VALUE_FACTOR = 0.94;

/** A later clause only explains, as in "I’m vegetarian: I don’t eat meat". */
const NEGATED_TEXT = /^[^.:]*(\b(no|not|never|without)\b|n’t)/i;
const QUESTION_TEXT = /^[^.]*\?$/;
const OFFER_TEXT = /^Would you like/;
const SUBJECTS = ['i', 'im', 'we', 'it', 'you', 'youre'];
const REQUEST_TERMS = ['need', 'want', 'like', 'look', 'looking', NEGATION];

/** Demotes a line that has the terms of the query but states something else. */
export function adjustForMeaning(
  result: Result,
  entry: LineEntry,
  { terms, isEnglish }: Interpretation,
): Result {
  const { line, healthSlotNames, conditionTerms } = entry;
  const hasTerm = (expected: string) => terms.some(({ term }) => term === expected);
  const chosenCount = Object.keys(result.slotValues).length;
  let { score, isMatch } = result;
  function demote(factor: number, canMatch: boolean) {
    score *= factor;
    isMatch &&= canMatch;
  }

  if (healthSlotNames?.some(name => !(name in result.slotValues))) {
    demote(UNNAMED_HEALTH_SLOT_FACTOR, false);
  }
  if (!isEnglish) return { ...result, score, isMatch };

  // "understand" may ask for "I don’t understand", but "I understand" is its opposite.
  const isStatement = terms.length > 1 && SUBJECTS.includes(terms[0]?.term ?? '');
  if (!result.isWholeText && !hasTerm(NEGATION) && NEGATED_TEXT.test(line.english)) {
    demote(NEGATED_FACTOR, !isStatement);
  }
  // A question can express a request such as "I need a toilet", but an offer cannot.
  if (
    isStatement &&
    (REQUEST_TERMS.some(hasTerm) ? OFFER_TEXT : QUESTION_TEXT).test(line.english)
  ) {
    demote(QUESTION_FACTOR, chosenCount > 0);
  }
  if (chosenCount > 0) {
    demote(DEFAULT_VALUE_FACTOR ** ((line.slots?.length ?? 0) - chosenCount), true);
  }
  // A keyword such as "epipen" implies the condition, and a common allergen suggests it.
  if (conditionTerms && !conditionTerms.every(hasTerm)) {
    const hasKeyword = terms.some(
      ({ hits, isOptional }) => !isOptional && hits.get(result.id)?.field === 'keywords',
    );
    const hasAllergen = line.slots?.some(({ name, defaultValue }) => {
      const value = result.slotValues[name];
      return value === defaultValue || String(value) in ALLERGEN_LABELS;
    });
    if (!hasKeyword && !hasAllergen)
      demote(UNNAMED_CONDITION_FACTOR, chosenCount > 0 && !isStatement);
  }
  return { ...result, score, isMatch };
}
