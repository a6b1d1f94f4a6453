import type { LanguageCode, SpokenLine } from '../../domain/models';

const LATIN_AND_GREEK_MARKS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  œ: 'oe',
  æ: 'ae',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes case, accents, and the difference between hiragana and katakana. Punctuation stays. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_AND_GREEK_MARKS, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Sets punctuation apart with single spaces, and joins hyphenated words and syllables. */
export function separateWords(foldedText: string): string {
  return foldedText
    .replaceAll('-', '')
    .replace(/ ?([.,?!;:'"¿¡、。]) ?/g, ' $1 ')
    .replaceAll('  ', ' ');
}

/** Rewrites that make the usual ways of typing a word in Latin letters equal. */
const SPELLING_FOLDS: Partial<Record<LanguageCode, [RegExp, string][]>> = {
  // arigatō, arigatou, arigato
  ja: [
    [/o[ou]+/g, 'o'],
    [/([aiue])\1+/g, '$1'],
  ],
  // ef-khah-ree-STOH, efharisto, efcharisto
  el: [
    [/ee|y/g, 'i'],
    [/o[ou]/g, 'u'],
    [/[kc]?h/g, ''],
    [/(.)\1+/g, '$1'],
  ],
  // München, Muenchen
  de: [[/([aou])e/g, '$1']],
};

/** The field that a traveller would try to type on a Latin keyboard. */
export function getLooseKeyInput(code: LanguageCode, line: SpokenLine): string {
  return code === 'ja' || code === 'el' ? line.pronunciation : line.target;
}

/** A key that also ignores spacing, apostrophes and the language's spelling variants. */
export function createLooseKey(code: LanguageCode, foldedText: string): string {
  const foldedSpelling = (SPELLING_FOLDS[code] ?? []).reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldedText,
  );
  return foldedSpelling.replace(/[ ',-]/g, '');
}
