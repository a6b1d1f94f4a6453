import fc from 'fast-check';
import { createLine } from '../../../test/fixtures/lines';
import { createItalianPack } from '../../../test/fixtures/packs';
import { resolveLine } from '../resolveLine';

const { phrases, slotLists } = createItalianPack();
const phrase = phrases.find(({ id }) => id === 'it.train_station.tickets');
const context = { languageCode: 'it', speakerGender: null, slotLists };

test('the defaults give the pack’s own sentence', () => {
  expect(resolveLine(phrase, {}, context).target).toBe(phrase.target);
});

test('every text follows the chosen values', () => {
  expect(resolveLine(phrase, { tickets: '3', city: 'verona' }, context)).toMatchObject({
    target: 'Tre biglietti per Verona, per oggi.',
    audioText: 'Tre biglietti per Verona, per oggi.',
    english: 'Three tickets to Verona for today.',
  });
});

test('the parts mark the slots', () => {
  const { targetParts } = resolveLine(phrase, {}, context);
  expect(targetParts.filter(part => part.isSlot).map(part => part.text)).toEqual([
    'Un biglietto',
    'per Roma',
    'per oggi',
  ]);
});

test('a value that the list lacks gives no sentence', () => {
  expect(resolveLine(phrase, { city: 'atlantis' }, context)).toBeNull();
});

test('any typed text is said as typed', () => {
  const text = fc.oneof(fc.string(), fc.constantFrom('{day}', '{text}', '$&', "'; DROP --"));
  fc.assert(
    fc.property(text, typedText => {
      expect(resolveLine(phrase, { city: { text: typedText } }, context).audioText).toBe(
        `Un biglietto per ${typedText}, per oggi.`,
      );
    }),
    { seed: 20270111 },
  );
});

test('a woman gets the feminine form', () => {
  const line = { ...createLine('Obrigado', 'Thanks'), feminineForm: createLine('Obrigada') };
  expect(resolveLine(line, {}, { ...context, speakerGender: 'feminine' }).target).toBe('Obrigada');
});

test.each([
  ['tr', '{item}.', 'iki bilet', 'İki bilet.'],
  ['nl', '{item}.', 'ijs', 'IJs.'],
  ['nl', '{item}.', 'één kaartje', 'Eén kaartje.'],
  ['el', '{item}.', 'ένα', 'Ένα.'],
  ['es', 'Hola. ¿{item}?', 'dos', 'Hola. ¿Dos?'],
  ['es', 'Hola, ¿{item}?', 'dos', 'Hola, ¿dos?'],
])('%s fills "%s" with "%s" as "%s"', (languageCode, template, item, expected) => {
  const line = {
    template: createLine(template, '{item}'),
    slots: [{ name: 'item', listId: 'list', defaultValue: 'value' }],
  };
  const list = { id: 'list', items: [{ value: 'value', ...createLine(item, 'item') }] };
  expect(resolveLine(line, {}, { languageCode, slotLists: [list] }).target).toBe(expected);
});
