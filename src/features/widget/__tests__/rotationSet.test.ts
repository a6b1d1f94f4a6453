import { parsePhraseLink } from '../../../domain/phraseLink';
import { createRotationSet, getWidgetPhrase } from '../rotationSet';

const HOUR_MS = 3_600_000;
const START_MS = Date.UTC(2027, 0, 11);

function createPhrase(index, fields) {
  const text = { target: `Cible ${index}`, english: `Phrase ${index}`, pronunciation: 'seebl' };
  return {
    id: `fr.cafe.${index}`,
    languageCode: 'fr',
    ownerId: 'fr.cafe',
    speakerRole: 'traveller',
    dietaryRestriction: null,
    ...text,
    ...fields,
  };
}

const rotationSet = createRotationSet(
  [],
  Array.from({ length: 200 }, (_, index) => createPhrase(index)),
);

test('a phrase stays for 3 hours', () => {
  expect(getWidgetPhrase(rotationSet, START_MS + 3 * HOUR_MS - 1)).toBe(
    getWidgetPhrase(rotationSet, START_MS),
  );
});

test('7 days without the app show a new phrase every 3 hours', () => {
  const phrases = Array.from({ length: 56 }, (_, index) =>
    getWidgetPhrase(rotationSet, START_MS + index * 3 * HOUR_MS),
  );
  expect(new Set(phrases).size).toBe(56);
});

test('each link opens the phrase shown', () => {
  expect(rotationSet.phrases.map(phrase => parsePhraseLink(phrase.url))).toEqual(
    rotationSet.phrases.map(phrase => phrase.id),
  );
});

test.each([
  ['a long phrase', { target: 'Une phrase beaucoup trop longue pour le widget' }],
  ['a medical phrase of another scenario', { english: 'I need a doctor.' }],
  ['a phrase about a problem', { section: 'Problems' }],
  ['a dietary phrase', { dietaryRestriction: 'halal' }],
])('%s is left out', (_, fields) => {
  expect(createRotationSet([], [createPhrase(0, fields)]).phrases).toEqual([]);
});
