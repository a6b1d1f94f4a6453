import { LANGUAGE_CODES } from '../../src/domain/languages';
import { createQuestions, listExchanges } from '../../src/features/listening/questions';
import { groupBy } from '../../src/utils/collections';
import { loadRealPack } from './realPacks';

/** Replies that mean the same, although they share no word. */
const SYNONYM_PATTERN =
  /^(it’s nothing|no harm done|you’re welcome|not at all|no problem|never mind|it doesn’t matter|(with|my) pleasure|of course|certainly)[.!]$/i;

describe.each(LANGUAGE_CODES)('the listening questions of "%s"', code => {
  let questionLists;
  beforeAll(() => {
    const pack = loadRealPack(code);
    const responses = pack.responses.map(response => ({ ...response, english: response.meaning }));
    const phrasesByOwner = groupBy(pack.phrases, phrase => phrase.ownerId);
    questionLists = pack.scenarios.map(({ id }) =>
      createQuestions(listExchanges(phrasesByOwner.get(id), responses, null), () => 0.5),
    );
  });

  test('exist for every scenario', () => {
    expect(questionLists.filter(questions => questions.length === 0)).toEqual([]);
  });

  test('never offer a pleasantry as a wrong option', () => {
    const wrongOptions = questionLists
      .flat()
      .flatMap(({ options, response }) => options.filter(option => option !== response.english));
    expect(wrongOptions.filter(option => SYNONYM_PATTERN.test(option))).toEqual([]);
  });

  test('never contain a dose', () => {
    const options = questionLists.flat().flatMap(question => question.options);
    expect(
      options.filter(option => /times a day|one tablet|morning and evening/i.test(option)),
    ).toEqual([]);
  });
});
