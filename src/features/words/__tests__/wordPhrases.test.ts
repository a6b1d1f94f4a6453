import { loadRealPack } from '../../../../test/content/realPacks';
import { resolveLine } from '../../../domain/resolveLine';
import { listWordPhrases } from '../wordPhrases';

const { words, phrases, slotLists } = loadRealPack('it');
const context = { languageCode: 'it', speakerGender: null, slotLists };

test.each([
  ['passport', /lost my passport/],
  ['5', /table for five/],
  ['chicken breast', /^Chicken breast/],
  ['chicken breast', /in this dish/],
])('"%s" leads to %s', (english, expected) => {
  const word = words.find(other => other.english === english);
  const sentences = listWordPhrases(word, phrases, slotLists).map(
    ({ phrase, slotValues }) => resolveLine(phrase, slotValues, context).english,
  );
  expect(sentences).toContainEqual(expect.stringMatching(expected));
});
