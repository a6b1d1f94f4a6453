import { parsePhraseLink } from '../../../domain/phraseLink';
import { createRotationSet, getWidgetPhrase } from '../rotationSet';

const HOUR_MS = 3_600_000;
const CONTEXT = { languageCode: 'fr', speakerGender: null, slotLists: [] };
const START_MS = Date.UTC(2027, 0, 11);

function createPhrase(index, fields) {
  const text = {
    target: `Cible ${index}`,
    english: `Phrase ${index}`,
    pronunciation: 'seebl',
    audioText: '',
  };
  return {
    id: `fr.cafe.${index}`,
    languageCode: 'fr',
    ownerId: 'fr.cafe',
    ...text,
    ...fields,
  };
}

const rotationSet = createRotationSet(
  [],
  Array.from({ length: 200 }, (_, index) => createPhrase(index)),
  CONTEXT,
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
  expect(rotationSet.phrases.map(phrase => parsePhraseLink(phrase.url).phraseId)).toEqual(
    rotationSet.phrases.map(phrase => phrase.id),
  );
});

test('a long phrase is left out', () => {
  const phrase = createPhrase(0, { target: 'Une phrase beaucoup trop longue pour le widget' });
  expect(createRotationSet([], [phrase], CONTEXT).phrases).toEqual([]);
});

test('a woman gets the feminine form', () => {
  const feminineForm = { target: 'Prête', pronunciation: 'preht', audioText: 'Prête' };
  const context = { ...CONTEXT, speakerGender: 'feminine' };
  const { phrases } = createRotationSet([], [createPhrase(0, { feminineForm })], context);
  expect(phrases).toMatchObject([{ target: 'Prête' }]);
});
