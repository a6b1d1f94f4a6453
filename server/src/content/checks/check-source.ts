import type { ContentProblem } from '../content-error.js';
import type { LanguageSource } from '../source/load-source.js';
import { checkLexicon, checkLinePronunciations } from './check-pronunciations.js';
import { checkCities, checkPhrases, checkScenarios } from './check-structure.js';
import { checkTargets } from './check-targets.js';

/** Runs every check except spelling, whose dictionaries are development dependencies. */
export function checkSource(source: LanguageSource): ContentProblem[] {
  return [
    ...checkScenarios(source),
    ...checkCities(source),
    ...checkPhrases(source),
    ...checkTargets(source),
    ...checkLexicon(source),
    ...checkLinePronunciations(source),
  ];
}
