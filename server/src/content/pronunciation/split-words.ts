const WORD_PATTERN = /’?[\p{L}\p{M}]+(?:[’-][\p{L}\p{M}]+)*’?/gu;

/** Keeps elisions and hyphenated forms whole: `l’acqua`, `dá-me`, `’s`, `po’`. */
export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}
