import type { LanguageCode } from '../../../domain/models';
import {
  getEnglishTerm,
  isStopWord,
  listContentTerms,
  splitEnglishWords,
} from '../text/englishTerms';
import {
  getSentenceSoundKey,
  getWordKey,
  listKanjiTerms,
  splitForeignWords,
  splitPronunciation,
} from '../text/soundKeys';
import type { Source } from './entries';

/** Shorter keys are particles and articles, which only a short line is indexed by. */
export const MIN_KEY_LENGTH = 3;
const MAX_SHORT_LINE_WORD_COUNT = 3;
const MAX_SENTENCE_WORD_COUNT = 7;

/** `name`, `alias`, `line` and `sentence` hold a whole text or keyword as one term. */
export const ENGLISH_FIELDS = [
  'english',
  'intent',
  'keywords',
  'context',
  'name',
  'alias',
] as const;
export const FOREIGN_FIELDS = ['sound', 'line', 'sentence'] as const;
export type Field = (typeof ENGLISH_FIELDS)[number] | (typeof FOREIGN_FIELDS)[number];

/** Each field is a list of terms with spaces between them. */
export type SearchDocument = Partial<Record<Field, string>> & { id: number };

const joinTerms = (terms: string[]) => [...new Set(terms)].filter(Boolean).join(' ');
const dropStopWords = (words: string[]) => words.filter(word => !isStopWord(word));

function createEnglishFields(source: Source) {
  const { english, intent = '', keywords = [], context = '', isMinor } = source;
  const words = splitEnglishWords(english);
  if (isMinor) return { english: joinTerms(dropStopWords(words).map(getEnglishTerm)) };

  const intentWords = splitEnglishWords(intent);
  const joinName = (name: string[]) => listContentTerms(name).join('');
  const keywordWords = keywords.map(splitEnglishWords);
  // Prefixes and typos are of a word as it is spelt, which its term may be far from.
  const spellings = dropStopWords([...words, ...keywordWords.flat()]).filter(
    word => !getEnglishTerm(word).startsWith(word.slice(0, -1)),
  );
  return {
    english: joinTerms(words.map(getEnglishTerm)),
    intent: joinTerms(dropStopWords(intentWords).map(getEnglishTerm)),
    keywords: joinTerms([...keywordWords.flat().map(getEnglishTerm), ...spellings]),
    context: joinTerms(dropStopWords(splitEnglishWords(context)).map(getEnglishTerm)),
    name: joinTerms([words, intentWords].map(joinName)),
    alias: joinTerms(keywordWords.map(joinName)),
  };
}

function createForeignFields(code: LanguageCode, source: Source) {
  const { targets = [], pronunciation } = source;
  // The kana between a line's kanji are fragments. Its pronunciation has the whole words.
  const spellings = code === 'ja' && pronunciation ? [] : targets.map(splitForeignWords);
  const spokenWords = splitPronunciation(code, pronunciation ?? '');
  const forms = [...spellings, spokenWords];
  const isSentence =
    !source.isMinor && spokenWords.length > 1 && spokenWords.length <= MAX_SENTENCE_WORD_COUNT;
  const getKey = (word: string) => getWordKey(code, word);
  const isShort = (words: string[]) => words.length <= MAX_SHORT_LINE_WORD_COUNT;
  const keys = forms.flatMap(words =>
    words.map(getKey).filter(key => isShort(words) || key.length >= MIN_KEY_LENGTH),
  );
  // The honorific o is often left out.
  const plainKeys = code === 'ja' ? keys.map(key => key.replace(/^o(?=.{4})/, '')) : [];
  return {
    sound: joinTerms([...keys, ...plainKeys, ...listKanjiTerms(targets.join(''))]),
    line: joinTerms(
      forms
        .filter(words => words.length <= (source.isMinor ? 2 : MAX_SHORT_LINE_WORD_COUNT))
        .map(words => getKey(words.join(''))),
    ),
    sentence: isSentence ? getSentenceSoundKey(code, spokenWords) : undefined,
  };
}

export function createDocument(code: LanguageCode, source: Source, id: number): SearchDocument {
  return { id, ...createEnglishFields(source), ...createForeignFields(code, source) };
}
