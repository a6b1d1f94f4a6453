import { expect, test } from 'vitest';
import { compilePack } from '../../src/content/compile-pack.js';
import { createPhrase, createScenario, loadFixtureSource } from '../support/content-fixture.js';

function compileFillIn(code, { template, item, list, lexicon }) {
  const phrase = createPhrase(code, {
    english: '{to}, please.',
    slots: { to: 'city' },
    ...template,
  });
  const items = { first: { english: 'to town', ...item } };
  const pack = compilePack(
    loadFixtureSource(code, {
      'scenarios/cafe.yaml': createScenario({ order: phrase }),
      'lists/city.yaml': { label: 'To', picker: 'choice', default: 'first', items, ...list },
      ...(lexicon && { 'lexicon.tsv': lexicon }),
    }),
  );
  return pack.phrases.find(({ id }) => id === `${code}.cafe.order`);
}

const FRENCH = {
  template: { target: '{to}, merci.', pronunciation: '{to}, mehr-see' },
  item: { target: 'à Lyon', pronunciation: 'ah lyohn' },
};

test.each([
  ['fr', FRENCH, { target: 'À Lyon, merci.', pronunciation: 'ah lyohn, mehr-see' }],
  [
    'cs',
    {
      template: { target: '{to}, prosím.' },
      item: { target: 'do Prahy' },
      lexicon: 'do prahy\tDOH-prah-hih\nprosím\tPROH-seem\n',
    },
    { target: 'Do Prahy, prosím.', pronunciation: 'DOH-prah-hih, PROH-seem' },
  ],
  [
    'tr',
    {
      template: { target: '{to} mi?' },
      item: { target: 'iskeleye' },
      lexicon: 'evet\tEH-veht\niskeleye\tees-KEH-leh-yeh\nmi\tmee\n',
    },
    { target: 'İskeleye mi?', pronunciation: 'ees-KEH-leh-yeh mee' },
  ],
  [
    'ja',
    {
      template: { target: '{to}です。', pronunciation: '{to} desu' },
      item: { target: '奈良まで', pronunciation: 'nara made', audioText: 'ならまで' },
    },
    { target: '奈良までです。', audioText: 'ならまでです。' },
  ],
])('a %s fill-in compiles to a whole sentence with its defaults', (code, source, expected) => {
  expect(compileFillIn(code, source)).toMatchObject({ ...expected, english: 'To town, please.' });
});

test('a fill-in keeps its template and names its list', () => {
  expect(compileFillIn('fr', FRENCH)).toMatchObject({
    template: FRENCH.template,
    slots: [{ name: 'to', listId: 'fr.city', defaultValue: 'first' }],
  });
});

test.each([
  ['must name each slot once', { english: 'Please.' }],
  ['must name each slot once', { pronunciation: 'mehr-see' }],
  ['lists/town.yaml does not exist', { slots: { to: 'town' } }],
  ['"second" is not an item of city', { slots: { to: 'city=second' } }],
  ['A slot must be whole words', { target: 'Près d’{to}' }],
])('a template is reported: %s', (message, changes) => {
  const template = { ...FRENCH.template, ...changes };
  expect(() => compileFillIn('fr', { ...FRENCH, template })).toThrow(message);
});

test.each([
  ['default "second" is not an item', { default: 'second' }],
  ['The keys of a stepper must be integers', { picker: 'stepper' }],
  ['every quarter of an hour', { picker: 'clock' }],
  ['must name each slot once: text', { typed: { ...FRENCH.item, english: 'to {text}' } }],
  ['items.first: pronunciation is required', { items: { first: { target: 'à', english: 'to' } } }],
])('a list is reported: %s', (message, list) => {
  expect(() => compileFillIn('fr', { ...FRENCH, list })).toThrow(message);
});
