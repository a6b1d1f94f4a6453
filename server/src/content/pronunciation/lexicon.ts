import { splitWords } from './split-words.js';

export interface LexiconEntry {
  /** One or more lower-case words, separated by single spaces. */
  words: string;
  pronunciation: string;
}

export interface ComposedPronunciation {
  pronunciation: string;
  missingWords: string[];
}

const MAX_ENTRY_WORD_COUNT = 5;
const CLAUSE_PATTERN = /([^,.:;!?…–—·]+)([,.:;!?…–—·]*)/gu;

export function parseLexicon(text: string): LexiconEntry[] {
  return text
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => {
      const [words = '', pronunciation = ''] = line.split('\t');
      return { words: words.trim(), pronunciation: pronunciation.trim() };
    });
}

export function serializeLexicon(entries: LexiconEntry[]): string {
  return entries
    .toSorted((first, second) => (first.words < second.words ? -1 : 1))
    .map(({ words, pronunciation }) => `${words}\t${pronunciation}\n`)
    .join('');
}

export class Lexicon {
  private readonly pronunciations: Map<string, string>;

  constructor(
    entries: LexiconEntry[],
    private readonly locale: string,
  ) {
    this.pronunciations = new Map(entries.map(entry => [entry.words, entry.pronunciation]));
  }

  /** Keeps the pauses and placeholders inside `target` and drops its final punctuation. */
  composePronunciation(target: string): ComposedPronunciation {
    const missingWords: string[] = [];
    const clauses = [...target.matchAll(CLAUSE_PATTERN)].flatMap(([, text = '', mark = '']) => {
      const words = text
        .toLocaleLowerCase(this.locale)
        .split(/(\{\w+\})/)
        .flatMap(part => (part.startsWith('{') ? [part] : splitWords(part)));
      if (words.length === 0) return [];
      return [this.composeClause(words, missingWords) + this.getPauseMark(mark)];
    });
    return { pronunciation: clauses.join(' ').replace(/[,.?]$/, ''), missingWords };
  }

  private composeClause(words: string[], missingWords: string[]): string {
    const parts: string[] = [];
    let index = 0;
    while (index < words.length) {
      const match = this.findLongestEntry(words.slice(index, index + MAX_ENTRY_WORD_COUNT));
      if (match) parts.push(match.pronunciation);
      else missingWords.push(words[index] ?? '');
      index += match?.wordCount ?? 1;
    }
    return parts.join(' ');
  }

  private findLongestEntry(words: string[]) {
    if (words[0]?.startsWith('{')) return { pronunciation: words[0], wordCount: 1 };
    for (let wordCount = words.length; wordCount > 0; wordCount--) {
      const pronunciation = this.pronunciations.get(words.slice(0, wordCount).join(' '));
      if (pronunciation !== undefined) return { pronunciation, wordCount };
    }
    return undefined;
  }

  private getPauseMark(punctuation: string): string {
    const questionMark = this.locale.startsWith('el') ? ';' : '?';
    if (punctuation.includes(questionMark)) return '?';
    return /[.!]/.test(punctuation) ? '.' : ',';
  }
}
