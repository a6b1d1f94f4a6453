import fc from 'fast-check';
import { createPhraseLink, parsePhraseLink } from '../phraseLink';

test('any phrase id survives its link', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      id => void expect(parsePhraseLink(createPhraseLink(id)).phraseId).toBe(id),
    ),
    { seed: 20270111 },
  );
});

test('list values survive the link', () => {
  const slotValues = { time: '08:30', tickets: '3' };
  expect(parsePhraseLink(createPhraseLink('id', slotValues)).slotValues).toEqual(slotValues);
});

test('typed text stays out of the link', () => {
  expect(createPhraseLink('id', { name: { text: 'Smith' } })).toBe('earshot://phrase/id');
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
