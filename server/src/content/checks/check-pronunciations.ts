import type { ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES } from '../language-rules.js';
import { removePlaceholders } from '../placeholders.js';
import { matchesWrittenAccent } from '../pronunciation/greek-stress.js';
import { Lexicon } from '../pronunciation/lexicon.js';
import { createRespellingValidator } from '../pronunciation/respelling.js';
import { listSpokenLines } from '../source/list-lines.js';
import type { LanguageSource } from '../source/load-source.js';
import { createProblems, createWordProblems } from './create-problems.js';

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
    return createProblems(`${code}/lexicon.tsv`, words, messages);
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
      const messages = validateRespelling(removePlaceholders(line.pronunciation));
      problems.push(...createProblems(file, key, messages));
    } else if (hasLexicon) {
      for (const word of lexicon.composePronunciation(line.target).missingWords) {
        if (!fileByMissingWord.has(word)) fileByMissingWord.set(word, file);
      }
    } else {
      problems.push({ file, key, message: 'pronunciation is required in this language' });
    }
  }
  return [...problems, ...createWordProblems(fileByMissingWord, 'No lexicon entry')];
}
