import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchesWrittenAccent } from '../../src/content/pronunciation/greek-stress.js';
import {
  Lexicon,
  parseLexicon,
  serializeLexicon,
} from '../../src/content/pronunciation/lexicon.js';
import { createRespellingValidator } from '../../src/content/pronunciation/respelling.js';

function composeLine(locale, pronunciations, target) {
  const entries = Object.entries(pronunciations).map(([words, pronunciation]) => ({
    words,
    pronunciation,
  }));
  return new Lexicon(entries, locale).composePronunciation(target);
}

describe('lexicon composition', () => {
  const czech = { na: 'nah', to: 'toh', 'na to': 'NAH-toh' };

  test.each([
    ['prefers the longest entry', 'cs-CZ', czech, 'Na to na', 'NAH-toh nah'],
    ['does not match an entry across a pause', 'cs-CZ', czech, 'Na, to', 'nah, toh'],
    ['drops only the final punctuation', 'cs-CZ', czech, 'To? To! To.', 'toh? toh. toh'],
    ['keeps an elision whole', 'it-IT', { 'l’acqua': 'LAHK-kwah' }, 'L’acqua', 'LAHK-kwah'],
    ['ignores opening marks', 'es-ES', { sí: 'see' }, '¿Sí? ¡Sí!', 'see? see'],
    ['reads the Greek question mark', 'el-GR', { ναι: 'neh' }, 'Ναι; Ναι.', 'neh? neh'],
    [
      'folds Turkish capitals',
      'tr-TR',
      { iyi: 'ee-YEE', ılık: 'uh-LUHK' },
      'İyi Ilık',
      'ee-YEE uh-LUHK',
    ],
  ])('%s', (_name, locale, pronunciations, target, pronunciation) => {
    expect(composeLine(locale, pronunciations, target)).toEqual({
      pronunciation,
      missingWords: [],
    });
  });
});

describe('Greek stress', () => {
  test.each([
    ['ευχαριστώ', 'ef-khah-ree-STOH'],
    ['καλημέρα', 'kah-lee-MEH-rah'],
    ['θέλουμε', 'THEH-loo-meh'],
    ['είναι', 'EE-neh'],
    ['κλειδιά', 'klee-THYAH'],
    ['βοήθεια', 'voh-EE-thyah'],
    ['βοήθεια', 'voh-EE-thee-ah'],
    ['τσάι', 'tsai'],
  ])('accepts %s as %s', (word, pronunciation) => {
    expect(matchesWrittenAccent(word, pronunciation)).toBe(true);
  });

  test.each([
    ['ευχαριστώ', 'ef-khah-REE-stoh'],
    ['καλημέρα', 'kah-lee-meh-RAH'],
    ['θέλουμε', 'theh-LOO-meh'],
  ])('rejects %s as %s', (word, pronunciation) => {
    expect(matchesWrittenAccent(word, pronunciation)).toBe(false);
  });
});

describe('properties', () => {
  const word = fc.stringMatching(/^[a-zàéč]{1,8}$/);

  test('serialising and parsing a lexicon keeps its entries', () => {
    const entry = fc.record({ words: word, pronunciation: word });
    fc.assert(
      fc.property(fc.uniqueArray(entry, { selector: ({ words }) => words }), entries => {
        expect(new Set(parseLexicon(serializeLexicon(entries)))).toEqual(new Set(entries));
      }),
    );
  });

  test('each word of a line is either pronounced or reported, in order', () => {
    fc.assert(
      fc.property(fc.uniqueArray(word), fc.func(fc.boolean()), (words, isKnown) => {
        const knownWords = words.filter(text => isKnown(text));
        const pronunciations = Object.fromEntries(
          knownWords.map(text => [text, text.toUpperCase()]),
        );
        expect(composeLine('it-IT', pronunciations, words.join(' '))).toEqual({
          pronunciation: knownWords.join(' ').toUpperCase(),
          missingWords: words.filter(text => !isKnown(text)),
        });
      }),
    );
  });

  test('Czech accepts a stress exactly when it is on the first syllable', () => {
    const key = { plainLetters: ['k', 'n'], sounds: { ah: '', ee: '' } };
    const validateRespelling = createRespellingValidator(key, 'initial');
    const syllableList = fc.array(fc.constantFrom('kah', 'nee', 'ahk'), { minLength: 2 });
    fc.assert(
      fc.property(syllableList, fc.nat(), (syllables, seed) => {
        const index = seed % syllables.length;
        const respelling = syllables.with(index, syllables[index].toUpperCase()).join('-');
        expect(validateRespelling(respelling)).toHaveLength(index === 0 ? 0 : 1);
      }),
    );
  });
});
