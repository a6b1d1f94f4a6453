import { isStressed } from './respelling.js';

const ACCENTED_VOWEL = /[άέήίόύώΐΰ]/gu;
const VOWEL_SOUND = /ου|[αεου]ι|[αεη]υ|[αεηιουωϊϋ]/gu;
const FRONT_VOWEL_BEFORE_VOWEL = /(?:[εου]ι|(?<![αεο])[ιυ]|η)(?=[αεηοω])/gu;

/**
 * Compares the number of syllables after the stress with the number of vowel sounds after the
 * written accent. An /i/ next to another vowel may or may not form a syllable, so both counts pass.
 */
export function matchesWrittenAccent(word: string, pronunciation: string): boolean {
  const [, suffix, ...laterParts] = word.split(ACCENTED_VOWEL);
  if (suffix === undefined || laterParts.length > 0) return true;

  const maximumCount = suffix.match(VOWEL_SOUND)?.length ?? 0;
  const glideCount =
    (suffix.match(FRONT_VOWEL_BEFORE_VOWEL)?.length ?? 0) + (/^[ιϊη]/u.test(suffix) ? 1 : 0);
  const syllables = pronunciation.split('-');
  const actualCount = syllables.length - 1 - Math.max(0, syllables.findIndex(isStressed));
  return actualCount >= maximumCount - glideCount && actualCount <= maximumCount;
}
