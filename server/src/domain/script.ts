export const NON_LATIN_LETTER = /[^\p{Script=Latin}\P{L}]/u;
