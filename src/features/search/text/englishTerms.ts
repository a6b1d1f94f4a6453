import { stemmer } from 'stemmer';
import { foldAccents } from '../../../utils/foldAccents';
import { replaceNumberWords } from './englishNumbers';
import { EXPRESSIONS, SYNONYMS } from './synonyms';

export const NEGATION = 'not';

const REWRITES: [RegExp, string][] = [
  [/[’‘`]/g, "'"],
  [/\b(can'?t|cannot|unable to)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|has|have|could|would|should)n'?t\b/g, '$1 not'],
  [/\b(no|never|without|non)\b/g, NEGATION],
  [/'(s|m|d|ll|ve|re)\b|'/g, ''],
  [/\bid (?=like|love|rather|prefer)/g, 'i '],
  [/\b(what|where|when|how|that|there)s\b/g, '$1'],
  // The particle decides the meaning, and would otherwise be a stop word.
  [/\b(check|turn|switch)(?:ing)?[ -](in|out|on|off)\b/g, '$1$2'],
  [/\b(wi|take|pain|tooth|head|wheel|sun|e)[ -](fi|away|killer|ache|chair|burn|sim)/g, '$1$2'],
  [/\b(throw|throwing|threw) up\b/g, 'vomit'],
  [/\bwhat time\b(?! is it\b)/g, 'when'],
  [/\bhow much\b(?= (is|are|does|for|will|would|to)\b|\W*$)/g, 'how much price'],
  [/(?<!(?:need|want|have|way|like|where|going) )\bto go(?=\W*(please)?\W*$)/g, 'takeaway'],
  [/(\d),(\d{3})/g, '$1$2'],
];

const EXPRESSION = new RegExp(
  `\\b(${Object.keys(EXPRESSIONS).join('|').replace(/ /g, '[ -]')})\\b`,
  'g',
);

const STOP_WORDS = new Set(
  `a about am an and any anyone anything are at be been but by can could did do does for from get
  got had has have he her here his how i if im in is it its ive just know like look looking
  many may me much my need of on or our please possible really she should so some somebody someone
  something somewhere tell that the their them there these they think this those to us very want
  was we were what when where which who will with would you your youre`.split(/\s+/),
);

export const QUESTION_WORDS = new Set(['how', 'what', 'when', 'where', 'which', 'who']);

const createTermSet = (words: string) => new Set(words.split(/\s+/).map(getEnglishTerm));

/** Words that a line can lack and still mean what the query does. */
export const FILLER_TERMS = createTermSet(
  'go find ok allowed available now also still actually maybe excuse sorry hello thank kind type',
);

/** Words that sentences of any meaning use, so that their rarity in a pack overstates them. */
export const GENERAL_TERMS = new Set([
  ...FILLER_TERMS,
  ...createTermSet(
    `call take buy give use make see come put catch accept bring sell offer serve good near more another
    other today tonight right too again all 1 thing place up out way feel seem`,
  ),
]);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Lower-case words with contractions expanded, and numbers and times in digits. */
export function splitEnglishWords(text: string): string[] {
  const rewrittenText = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldAccents(text).replace(EXPRESSION, match => EXPRESSIONS[match.replace('-', ' ')] ?? match),
  );
  return replaceNumberWords(rewrittenText).match(/\d\d:\d\d|[a-z0-9ßœ]+/g) ?? [];
}

/** The term that all forms and synonyms of `word` share. */
export function getEnglishTerm(word: string): string {
  if (isStopWord(word)) return word;
  return stemmer(SYNONYMS.get(word) ?? SYNONYMS.get(word.replace(/s$/, '')) ?? word);
}

/** The terms that carry the meaning of `words`, or all of them when each is a stop word. */
export function listContentTerms(words: string[]): string[] {
  const contentWords = words.filter(word => !isStopWord(word));
  return (contentWords.length > 0 ? contentWords : words).map(getEnglishTerm);
}
