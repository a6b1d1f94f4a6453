import fc from 'fast-check';
import { createPhraseLink, parsePhraseLink } from '../phraseLink';

test('any phrase id survives its link', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      id => void expect(parsePhraseLink(createPhraseLink(id))).toBe(id),
    ),
    { seed: 20270111 },
  );
});

test.each([
  'earshot://phrase/',
  'earshot://settings/1',
  'https://phrase/1',
  'earshot://phrase/a/b',
  'earshot://phrase/%',
])('%s is rejected', url => {
  expect(parsePhraseLink(url)).toBeNull();
});
