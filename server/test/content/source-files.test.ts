import { expect, test } from 'vitest';
import { stringify } from 'yaml';
import { compilePack } from '../../src/content/compile-pack.js';
import { createCity, createVenue, loadFixtureSource } from '../support/content-fixture.js';

const cityText = stringify(createCity({ flore: createVenue() }));
const compileFiles = files => compilePack(loadFixtureSource('fr', files));

test.each(['latin1', 'utf16le'])('a file saved as %s is refused by name', encoding => {
  expect(() => compileFiles({ 'cities/paris.yaml': Buffer.from(cityText, encoding) })).toThrow(
    'fr/cities/paris.yaml: The encoding is not UTF-8',
  );
});

test.each([
  ['a byte order mark', `\ufeff${cityText}`],
  ['CRLF line ends', cityText.replaceAll('\n', '\r\n')],
  ['decomposed accents', cityText.normalize('NFD')],
])('a file with %s gives the same pack', (_name, text) => {
  expect(compileFiles({ 'cities/paris.yaml': text })).toEqual(
    compileFiles({ 'cities/paris.yaml': cityText }),
  );
});

test.each(['Yes, at door #3', '&pizza is next door', '!Hola amigo'])(
  'the unquoted text %s is refused, because YAML would drop a part',
  note => {
    const text = cityText.replace('note: Note.', `note: ${note}`);
    expect(() => compileFiles({ 'cities/paris.yaml': text })).toThrow('fr/cities/paris.yaml');
  },
);

test('a quoted text keeps its #', () => {
  const text = cityText.replace('note: Note.', "note: 'Door #3'");
  expect(compileFiles({ 'cities/paris.yaml': text }).notes.at(-1).text).toBe('Door #3');
});

test.each(['._paris.yaml', '.#paris.yaml', '~$paris.yaml', 'paris.yaml~', 'Thumbs.db'])(
  '%s is ignored',
  fileName => {
    expect(compileFiles({ [`cities/${fileName}`]: '\0[' }).cities).toEqual([]);
  },
);

test.each(['paris.yml', 'paris.YAML', 'paris.yaml.txt'])('%s is refused', fileName => {
  expect(() => compileFiles({ [`cities/${fileName}`]: cityText })).toThrow(
    `${fileName}: The extension must be .yaml`,
  );
});
