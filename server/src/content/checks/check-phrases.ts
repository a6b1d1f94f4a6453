import type { ContentProblem } from '../content-error.js';
import type { SourcePhrase } from '../schemas/phrase.schema.js';
import { listPhrases } from '../source/list-phrases.js';
import type { LanguageSource } from '../source/load-source.js';
import { createProblems } from './create-problems.js';

function listSuitabilityErrors({ dietaryRestriction, speakerRole, responses }: SourcePhrase) {
  const suitabilities = responses.map(response => response.suitability);
  if (!dietaryRestriction) {
    return [suitabilities.some(Boolean) && 'suitability needs a dietaryRestriction'];
  }
  return [
    speakerRole === 'staff' && 'dietaryRestriction needs speakerRole traveller',
    suitabilities.includes(undefined) && 'Every response needs a suitability',
    !suitabilities.includes('unsuitable') && 'No response is "unsuitable"',
  ];
}

function listRoleErrors(phrase: SourcePhrase) {
  if (phrase.speakerRole === 'traveller') {
    return [
      phrase.responses.some(response => response.slots) && 'Only the traveller’s lines have slots',
      phrase.isWidgetEligible && phrase.dietaryRestriction && 'A diet stays off the widget',
    ];
  }
  const fields = ['slots', 'intent', 'isKeyPhrase', 'isWidgetEligible', 'answerInput'] as const;
  return [
    ...fields.map(field => phrase[field] && `${field} needs speakerRole traveller`),
    phrase.responses.some(response => response.answers) && 'answers need speakerRole traveller',
  ];
}

function listCountryErrors(phrase: SourcePhrase, languageCountryCodes: string[]) {
  const namedCodes = [phrase, ...phrase.responses].flatMap(line => line.countryCodes ?? []);
  return [
    ...namedCodes.map(
      code =>
        !languageCountryCodes.includes(code) && `${code} has no emergency number in this pack`,
    ),
    ...(phrase.countryCodes ?? languageCountryCodes).map(
      code =>
        !phrase.responses.some(response => response.countryCodes?.includes(code) ?? true) &&
        `No response holds in ${code}`,
    ),
  ];
}

export function checkPhrases(source: LanguageSource): ContentProblem[] {
  const { emergencyNumbers } = source.language;
  const countryCodes = [...new Set(emergencyNumbers.flatMap(number => number.countryCodes))];
  const seenIds = new Set<string>();
  const seenTargets = new Set<string>();

  return listPhrases(source).flatMap(({ file, key, id, ownerId, phrase }) => {
    const ownedTarget = JSON.stringify([ownerId, phrase.target, phrase.slots, phrase.countryCodes]);
    const messages = [
      seenIds.has(id) && 'Duplicate phrase key',
      seenTargets.has(ownedTarget) && `Duplicate target "${phrase.target}"`,
      phrase.intent && !source.intents.has(phrase.intent) && `Unknown intent "${phrase.intent}"`,
      ...listSuitabilityErrors(phrase),
      ...listRoleErrors(phrase),
      ...listCountryErrors(phrase, countryCodes),
    ];
    seenIds.add(id);
    seenTargets.add(ownedTarget);
    return createProblems(file, key, messages);
  });
}
