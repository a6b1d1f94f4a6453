import type { ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES } from '../language-rules.js';
import { removePlaceholders } from '../placeholders.js';
import { matchesWrittenAccent } from '../pronunciation/greek-stress.js';
import { Lexicon } from '../pronunciation/lexicon.js';
import { createRespellingValidator } from '../pronunciation/respelling.js';
import { listSpokenLines } from '../source/list-lines.js';
import type { LanguageSource } from '../source/load-source.js';

export function checkLexicon({ code, language, lexiconEntries }: LanguageSource): ContentProblem[] {
  const { stressRule } = LANGUAGE_RULES[code];
  const validateRespelling = createRespellingValidator(language.pronunciationKey, stressRule);

  return lexiconEntries.flatMap(({ words, pronunciation }, index) => {
    const messages = validateRespelling(pronunciation);
    const previousWords = lexiconEntries[index - 1]?.words ?? '';
    if (pronunciation === '') messages.push('Expected a tab and a pronunciation');
    if (words <= previousWords) messages.push('Duplicate or unsorted entry; run content:lexicon');
    if (
      stressRule === 'written-accent' &&
      !words.includes(' ') &&
      !matchesWrittenAccent(words, pronunciation)
    ) {
      messages.push(`"${pronunciation}" does not stress the syllable with the written accent`);
    }
    return messages.map(message => ({ file: `${code}/lexicon.tsv`, key: words, message }));
  });
}

export function checkLinePronunciations(source: LanguageSource): ContentProblem[] {
  const { hasLexicon, stressRule } = LANGUAGE_RULES[source.code];
  const { pronunciationKey, locale } = source.language;
  const validateRespelling = createRespellingValidator(pronunciationKey, stressRule);
  const lexicon = new Lexicon(source.lexiconEntries, locale);
  const problems: ContentProblem[] = [];
  const fileByMissingWord = new Map<string, string>();

  for (const { file, key, line } of listSpokenLines(source)) {
    if (line.pronunciation) {
      problems.push(
        ...validateRespelling(removePlaceholders(line.pronunciation)).map(message => ({
          file,
          key,
          message,
        })),
      );
    } else if (hasLexicon) {
      for (const word of lexicon.composePronunciation(line.target).missingWords) {
        if (!fileByMissingWord.has(word)) fileByMissingWord.set(word, file);
      }
    } else {
      problems.push({ file, key, message: 'pronunciation is required in this language' });
    }
  }
  return [...problems, ...groupWordsByFile(fileByMissingWord, 'No lexicon entry')];
}

/** Reports a list of words once for each file, which keeps a long list readable. */
export function groupWordsByFile(fileByWord: Map<string, string>, label: string): ContentProblem[] {
  return [...new Set(fileByWord.values())].map(file => {
    const words = [...fileByWord.keys()].filter(word => fileByWord.get(word) === file);
    return { file, key: '', message: `${label}: ${words.join(' ')}` };
  });
}
