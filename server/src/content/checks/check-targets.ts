import { NON_LATIN_LETTER } from '../../domain/script.js';
import type { ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES, type LanguageRules } from '../language-rules.js';
import { removePlaceholders } from '../placeholders.js';
import { listSpokenLines } from '../source/list-lines.js';
import type { LanguageSource } from '../source/load-source.js';
import { createProblems } from './create-problems.js';

const UNSPEAKABLE_CHARACTER = /[\p{Nd}/／\\()（）[\]{}<>_%€&+*#@=]/u;

// Japanese signs use Latin capitals for initialisms and platform letters, such as JR and IC.
const FOREIGN_LETTER: Record<LanguageRules['script'], RegExp> = {
  Latin: NON_LATIN_LETTER,
  Greek: /[^\p{Script=Greek}\P{L}]/u,
  Japanese: /[^\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ーA-Z\P{L}]/u,
};

// A speech engine picks the wrong reading of these often enough that the line must spell it out.
const AMBIGUOUS_KANJI = /辛|何|十分|人気|開い|(?<!\p{Script=Han})(生|方(?!\p{Script=Han}))/u;

export function checkTargets(source: LanguageSource): ContentProblem[] {
  const { script } = LANGUAGE_RULES[source.code];
  return listSpokenLines(source).flatMap(({ file, key, line }) => {
    const target = removePlaceholders(line.target);
    const unspeakable = UNSPEAKABLE_CHARACTER.exec(target)?.[0];
    const foreign = FOREIGN_LETTER[script].exec(target)?.[0];
    const ambiguous = AMBIGUOUS_KANJI.exec(line.audioText ?? line.target)?.[0];
    return createProblems(file, key, [
      unspeakable && `target contains "${unspeakable}", which cannot be spoken as written`,
      foreign && `target contains "${foreign}", which is not in ${script} script`,
      ambiguous && `"${ambiguous}" has several readings; write it in kana in audioText`,
    ]);
  });
}
