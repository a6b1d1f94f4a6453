import type { ContentProblem } from '../content-error.js';
import type { LanguageSource } from '../source/load-source.js';
import { checkCards } from './check-cards.js';
import { checkCoverage } from './check-coverage.js';
import { checkFillIns } from './check-fill-ins.js';
import { checkPhrases } from './check-phrases.js';
import { checkLexicon, checkLinePronunciations } from './check-pronunciations.js';
import { checkCities, checkScenarios } from './check-structure.js';
import { checkTargets } from './check-targets.js';
import { checkWords } from './check-words.js';

/** Runs the checks that compilation needs. `content:check` adds layout and spelling. */
export function checkSource(source: LanguageSource): ContentProblem[] {
  return [
    ...checkScenarios(source),
    ...checkCities(source),
    ...checkPhrases(source),
    ...checkCoverage(source),
    ...checkFillIns(source),
    ...checkCards(source),
    ...checkWords(source),
    ...checkTargets(source),
    ...checkLexicon(source),
    ...checkLinePronunciations(source),
  ];
}
