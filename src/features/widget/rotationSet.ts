import { LANGUAGES } from '../../domain/languages';
import type { Favourite, Phrase, SlotValues } from '../../domain/models';
import { createPhraseLink } from '../../domain/phraseLink';
import { type LineContext, resolveLine } from '../../domain/resolveLine';
import {
  type RotationSet,
  WIDGET_INTERVAL_HOURS,
  type WidgetPhrase,
} from '../../services/WidgetStore';
import { dedupeBy, sortBy } from '../../utils/collections';

export const EMPTY_MESSAGE = 'Load a language to start';

export const EMPTY_ROTATION_SET: RotationSet = {
  intervalHours: WIDGET_INTERVAL_HOURS,
  emptyMessage: EMPTY_MESSAGE,
  phrases: [],
};

/** Two weeks without a repeat. */
const MAX_PHRASE_COUNT = 112;
const MAX_TARGET_LENGTH = 28;
const MAX_JAPANESE_TARGET_LENGTH = 14;
const MAX_ENGLISH_LENGTH = 34;
const HOUR_MS = 60 * 60 * 1000;

function fitsWidget({ target, english, locale }: WidgetPhrase): boolean {
  const maxTargetLength = locale.startsWith('ja') ? MAX_JAPANESE_TARGET_LENGTH : MAX_TARGET_LENGTH;
  return target.length <= maxTargetLength && english.length <= MAX_ENGLISH_LENGTH;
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

function createWidgetPhrases(
  phrase: Phrase,
  slotValues: SlotValues,
  context: LineContext,
): WidgetPhrase[] {
  const line = resolveLine(phrase, slotValues, context);
  if (!line) return [];
  const { target, pronunciation, english } = line;
  const { locale } = LANGUAGES[phrase.languageCode];
  const url = createPhraseLink(phrase.id, slotValues);
  return [{ id: phrase.id, target, pronunciation, english, locale, url }];
}

/** Rotates `favourites`, or the short `eligiblePhrases` when there is no favourite. */
export function createRotationSet(
  favourites: Favourite[],
  eligiblePhrases: Phrase[],
  context: LineContext,
): RotationSet {
  const starredPhrases = favourites.flatMap(({ phrase, slotValues }) =>
    createWidgetPhrases(phrase, slotValues, context),
  );
  const shortPhrases = interleaveScenarios(eligiblePhrases)
    .flatMap(phrase => createWidgetPhrases(phrase, {}, context))
    .filter(fitsWidget);
  const phrases = starredPhrases.length > 0 ? starredPhrases : shortPhrases;
  return {
    ...EMPTY_ROTATION_SET,
    phrases: dedupeBy(phrases, phrase => phrase.target).slice(0, MAX_PHRASE_COUNT),
  };
}

/** The rule that both native widgets apply. Undefined for an empty set. */
export function getWidgetPhrase(
  { phrases, intervalHours }: RotationSet,
  timeMs: number,
): WidgetPhrase | undefined {
  return phrases[Math.floor(timeMs / (intervalHours * HOUR_MS)) % phrases.length];
}
