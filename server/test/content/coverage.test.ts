import { expect, test } from 'vitest';
import { checkLayout } from '../../src/content/checks/check-layout.js';
import { checkSource } from '../../src/content/checks/check-source.js';
import { compilePack } from '../../src/content/compile-pack.js';
import { createCards } from '../support/cards-fixture.js';
import { createPhrase, createScenario, loadFixtureSource } from '../support/content-fixture.js';

const LINE = { target: 'Un café', pronunciation: 'uhn kah-fay' };

function createFiles(intent, phrase) {
  return {
    '../intents.yaml': { cafe: { order: { gloss: 'A coffee.', ...intent } } },
    'scenarios/cafe.yaml': createScenario({ first: createPhrase('fr', phrase) }),
  };
}

function listMessages(files) {
  const source = loadFixtureSource('fr', files);
  return [...checkSource(source), ...checkLayout(source)].map(({ message }) => message);
}

test.each([
  ['No phrase for the intents: order', createFiles()],
  ['Intent order needs slots', createFiles({ isFillIn: true }, { intent: 'order' })],
  ['0 key phrases, expected 4 to 6', {}],
  ['"Why?" needs answers', createFiles({}, { responses: [{ ...LINE, meaning: 'Why?' }] })],
  ['No word for: kiwi', { '../vocabulary.yaml': { food: { kiwi: { english: 'kiwi' } } } }],
  [
    'description must not say that a dish is safe or lacks something',
    {
      'words/menu.yaml': { Mains: { a: { ...LINE, english: 'A', description: 'Free of nuts.' } } },
    },
  ],
  [
    'The text and its english must mention "trace"',
    { 'cards.yaml': JSON.stringify(createCards(LINE)).replaceAll('traces', '') },
  ],
])('reports %s', (message, files) => {
  expect(listMessages(files)).toContain(message);
});

test('a phrase takes its keywords and flags from its intent', () => {
  const intent = { keywords: ['espresso'], isKeyPhrase: true, answerInput: 'price' };
  const { phrases } = compilePack(
    loadFixtureSource('fr', createFiles(intent, { intent: 'order' })),
  );
  expect(phrases.find(phrase => phrase.intent === 'order')).toMatchObject(intent);
});

test('no phrase is eligible for the widget by default', () => {
  const { phrases } = compilePack(loadFixtureSource('fr'));
  expect(phrases.filter(phrase => phrase.isWidgetEligible)).toEqual([]);
});
