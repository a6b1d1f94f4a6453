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

/** Makes `arigatō`, `arigatou` and `arigato` equal, and ignores word spacing. Takes folded text. */
export function foldRomaji(foldedText: string): string {
  return foldedText
    .replace(/[ '-]/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/([aiue])\1+/g, '$1');
}
