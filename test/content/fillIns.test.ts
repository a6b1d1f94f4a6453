import fc from 'fast-check';
import { LANGUAGE_CODES } from '../../src/domain/languages';
import { resolveLine } from '../../src/domain/resolveLine';
import { loadRealPack } from './realPacks';

const SEED = 20270111;
const SAMPLE_COUNT = 12;
const TEXT_FIELDS = ['target', 'pronunciation', 'audioText', 'english'];

describe.each(LANGUAGE_CODES)('every fill-in of %s', languageCode => {
  const { phrases, responses, slotLists } = loadRealPack(languageCode);
  const fillIns = [
    ...phrases,
    ...responses.map(response => ({ ...response, english: response.meaning })),
    ...responses.flatMap(response => response.answers ?? []),
  ].filter(line => line.slots);

  function createValueArbitrary({ listId }) {
    const { items, typedTemplate } = slotLists.find(({ id }) => id === listId);
    const typedValues = typedTemplate ? [{ text: 'Lee' }] : [];
    return fc.constantFrom(...items.map(item => item.value), ...typedValues);
  }

  function sampleLines(line) {
    const entries = line.slots.map(slot => [slot.name, createValueArbitrary(slot)]);
    const choices = fc.tuple(
      fc.record(Object.fromEntries(entries)),
      fc.constantFrom('masculine', 'feminine'),
    );
    return fc
      .sample(choices, { seed: SEED, numRuns: SAMPLE_COUNT })
      .map(([values, speakerGender]) =>
        resolveLine(line, values, { languageCode, speakerGender, slotLists }),
      );
  }

  const sampledLines = fillIns.flatMap(sampleLines);
  const sampledTexts = sampledLines.flatMap(line => TEXT_FIELDS.map(field => line[field]));

  test('gives the pack’s own sentence with its defaults', () => {
    const context = { languageCode, speakerGender: null, slotLists };
    const getTexts = line => TEXT_FIELDS.map(field => line[field]);
    expect(fillIns.map(line => getTexts(resolveLine(line, {}, context)))).toEqual(
      fillIns.map(getTexts),
    );
  });

  test('leaves no placeholder', () => {
    expect(sampledTexts.filter(text => /[{}]|undefined/.test(text))).toEqual([]);
  });

  test('has no doubled or stray space', () => {
    expect(sampledTexts.filter(text => /\s\s|^\s|\s$| [,.]/.test(text))).toEqual([]);
  });

  test('has a pronunciation in Latin letters', () => {
    const isMissing = text => text === '' || /[^\p{Script=Latin}\P{L}]/u.test(text);
    expect(sampledLines.filter(line => isMissing(line.pronunciation))).toEqual([]);
  });
});
