import { LANGUAGES } from '../../domain/languages';
import type { Phrase, Scenario } from '../../domain/models';
import { createPhraseLink } from '../../domain/phraseLink';
import { MEDICAL_SCENARIO_KEYS } from '../../domain/scenarioKeys';
import {
  type RotationSet,
  WIDGET_INTERVAL_HOURS,
  type WidgetPhrase,
} from '../../services/WidgetStore';
import { dedupeBy, sortBy } from '../../utils/collections';

export const EMPTY_MESSAGE = 'Load a language to start';

/** Two weeks without a repeat. */
const MAX_PHRASE_COUNT = 112;
const MAX_TARGET_LENGTH = 28;
const MAX_JAPANESE_TARGET_LENGTH = 14;
const MAX_ENGLISH_LENGTH = 34;
const HOUR_MS = 60 * 60 * 1000;

// Other scenarios also touch on health, danger or the toilet, mostly in these sections.
const SENSITIVE_SECTION = /problem|security|allerg|diet|treatment/i;
const SENSITIVE_ENGLISH =
  /\b(allerg|ambulance|aspirin|assistance|bleed|dizzy|doctor|drown|drunk|emergenc|faint|hospital|hurt|ill\b|implant|injur|jellyfish|medic|naked|nud(e|ist)|pacemaker|pain|police|pregnan|prescription|seasick|sick|stolen|stung|toilet paper|unwell|urchin|wheelchair)/i;

/** Anyone can read a lock screen, so medical and emergency scenarios stay off it. */
export function selectWidgetScenarios(scenarios: Scenario[]): Scenario[] {
  return scenarios.filter(scenario => !MEDICAL_SCENARIO_KEYS.includes(scenario.key));
}

function isWidgetPhrase({
  languageCode,
  speakerRole,
  dietaryRestriction,
  section,
  target,
  english,
}: Phrase): boolean {
  return (
    speakerRole === 'traveller' &&
    dietaryRestriction === null &&
    target.length <= (languageCode === 'ja' ? MAX_JAPANESE_TARGET_LENGTH : MAX_TARGET_LENGTH) &&
    english.length <= MAX_ENGLISH_LENGTH &&
    !SENSITIVE_SECTION.test(section ?? '') &&
    !SENSITIVE_ENGLISH.test(english)
  );
}

function createWidgetPhrase({
  id,
  target,
  pronunciation,
  english,
  languageCode,
}: Phrase): WidgetPhrase {
  return {
    id,
    target,
    pronunciation,
    english,
    locale: LANGUAGES[languageCode].locale,
    url: createPhraseLink(id),
  };
}

/** Takes one phrase from each scenario in turn, so that consecutive phrases differ in subject. */
function interleaveScenarios(phrases: Phrase[]): Phrase[] {
  const counts = new Map<string, number>();
  return sortBy(phrases, ({ ownerId }) => {
    const index = counts.get(ownerId) ?? 0;
    counts.set(ownerId, index + 1);
    return index;
  });
}

/** Rotates `favouritePhrases`, or the short `scenarioPhrases` when there is no favourite. */
export function createRotationSet(
  favouritePhrases: Phrase[],
  scenarioPhrases: Phrase[],
): RotationSet {
  const shortPhrases = dedupeBy(scenarioPhrases.filter(isWidgetPhrase), phrase => phrase.target);
  const phrases =
    favouritePhrases.length > 0 ? favouritePhrases : interleaveScenarios(shortPhrases);
  return {
    intervalHours: WIDGET_INTERVAL_HOURS,
    emptyMessage: EMPTY_MESSAGE,
    phrases: phrases.slice(0, MAX_PHRASE_COUNT).map(createWidgetPhrase),
  };
}

/** The rule that both native widgets apply. Undefined for an empty set. */
export function getWidgetPhrase(
  { phrases, intervalHours }: RotationSet,
  timeMs: number,
): WidgetPhrase | undefined {
  return phrases[Math.floor(timeMs / (intervalHours * HOUR_MS)) % phrases.length];
}
