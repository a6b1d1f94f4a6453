import { toRomaji } from 'wanakana';
import type { LanguageCode } from '../../../domain/models';
import { foldAccents } from '../../../utils/foldAccents';

type Rewrites = [RegExp, string][];

const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρσςτυφχψω';
const GREEK_IN_LATIN = 'a v g d e z i th i k l m n x o p r s s t y f x ps o'.split(' ');
const KANA_RUN = /[\u3041-\u30fa\u30fc]+/g;
const KANJI = /[\u4e00-\u9fff]/g;
const MIN_INFLECTED_LENGTH = 6;

const LATIN_REWRITES: Rewrites = [
  [/ß/g, 'ss'],
  [/œ/g, 'oe'],
  [/ph/g, 'f'],
  [/t?s?ch|sh/g, 's'],
  [/c(?=[eiy])|t?z|ts/g, 's'],
  [/qu?|c/g, 'k'],
  [/h/g, ''],
  [/oo|ou/g, 'u'],
  [/ee|y/g, 'i'],
  [/w/g, 'v'],
];

/** Make the usual ways of typing a word equal: by its spelling, by ear, or in a romanisation. */
const REWRITES: Partial<Record<LanguageCode, Rewrites>> = {
  cs: [[/c(?!h)/g, 's'], [/j/g, 'i'], ...LATIN_REWRITES],
  tr: [[/c(?!h)|j/g, 's'], ...LATIN_REWRITES],
  nl: [[/oe/g, 'u'], [/j/g, 'i'], ...LATIN_REWRITES],
  de: [[/([aou])e/g, '$1'], [/j/g, 'i'], ...LATIN_REWRITES],
  es: [[/ll/g, 'y'], [/j/g, 'h'], ...LATIN_REWRITES, [/v/g, 'b']],
  el: [
    [/th|8/g, 't'],
    [/([dg])h/g, '$1'],
    [/ph/g, 'f'],
    [/[kc]?h|ks/g, 'x'],
    [/o[ouy]/g, 'u'],
    [/([ae])[uyv]/g, '$1f'],
    [/ee|y/g, 'i'],
    [/[eo]i/g, 'i'],
    [/ai/g, 'e'],
    [/g(?=[ie])/g, 'i'],
    [/n[td]/g, 'd'],
    [/m[pb]/g, 'b'],
    [/c/g, 'k'],
    [/z/g, 's'],
    [/w/g, 'o'],
  ],
  ja: [
    [/s[hy]/g, 's'],
    [/t?ch|t[sy]/g, 't'],
    [/j|zy/g, 'z'],
    [/f/g, 'h'],
    [/l/g, 'r'],
    [/c/g, 'k'],
    [/m(?=[bp])/g, 'n'],
    // The particles は and を are typed either as they are written or as they sound.
    [/wa/g, 'ha'],
    [/wo/g, 'o'],
    [/o[ou]+/g, 'o'],
    [/ei/g, 'e'],
    // These vowels are whispered.
    [/s[iu](?=[kt])/g, 's'],
    [/(de|ma)su/g, '$1s'],
  ],
};

function romanise(text: string): string {
  const latinText = text
    .normalize('NFKC')
    .replace(KANA_RUN, run => toRomaji(run).replace(/[-']/g, ''));
  return foldAccents(latinText).replace(
    /[α-ω]/g,
    letter => GREEK_IN_LATIN[GREEK_LETTERS.indexOf(letter)] ?? letter,
  );
}

/** Splits text in any of the packs' scripts into Latin words. Kanji are dropped. */
export function splitForeignWords(text: string): string[] {
  return romanise(text).match(/[a-z0-9ßœ]+/g) ?? [];
}

/**
 * The prefix keeps the thousands of kanji out of reach of fuzzy lookups, and the code points keep
 * the nodes of the library's radix tree small and quick to load.
 */
export function listKanjiTerms(text: string): string[] {
  return [...new Set(text.match(KANJI))].map(kanji => `###${kanji.charCodeAt(0).toString(16)}`);
}

/** Splits a respelling such as "mehr-SEE", in which an h after a vowel is silent. */
export function splitPronunciation(code: LanguageCode, pronunciation: string): string[] {
  const text = code === 'ja' ? pronunciation : pronunciation.replace(/([aeiou])h/gi, '$1');
  return splitForeignWords(text.replace(/[-’']/g, ''));
}

export function getSoundKey(code: LanguageCode, word: string): string {
  return (REWRITES[code] ?? LATIN_REWRITES)
    .reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word)
    .replace(/([a-z])\1+/g, '$1');
}

/**
 * The consonants and syllables of a whole sentence, which survive mistaken vowels and word
 * boundaries. As for kanji, the prefix keeps these keys apart from the words.
 */
export function getSentenceSoundKey(code: LanguageCode, words: string[]): string {
  const key = words
    .map(word => getSoundKey(code, word))
    .join('')
    .replace(/[aeiou]+/g, 'a')
    .replace(/m/g, 'n')
    .replace(/j/g, 's')
    .replace(/(.)\1/g, '$1');
  return `===${key}`;
}

export function removeSeparators(text: string): string {
  return foldAccents(text).replace(/[\s.,?!¿¡'’。、？！_-]/g, '');
}

/** The term under which the index holds `word`. */
export function getWordKey(code: LanguageCode, word: string): string {
  return removeEnding(code, getSoundKey(code, word));
}

/** Drops the final vowels of a long key, where most of these languages inflect. */
export function removeEnding(code: LanguageCode, key: string): string {
  return code === 'ja' || key.length < MIN_INFLECTED_LENGTH
    ? key
    : key.replace(/[aeiou]{1,2}$/, '');
}
