import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { checkSpelling } from '../../src/content/checks/check-spelling.js';
import { compilePack } from '../../src/content/compile-pack.js';
import { loadScenarioCatalog } from '../../src/content/source/load-source.js';
import {
  createCity,
  createPhrase,
  createScenario,
  createTemporaryDirectory,
  createVenue,
  loadFixtureSource,
} from '../support/content-fixture.js';
import { getPosition } from '../support/osm-fixture.js';

const compileFixture = (code, files) => () => compilePack(loadFixtureSource(code, files));
const createCafeFile = phrases => ({ 'scenarios/cafe.yaml': createScenario(phrases) });
const createCityFile = venue => ({
  'cities/paris.yaml': createCity({ flore: createVenue(venue) }),
});
const createResponses = (...suitabilities) =>
  suitabilities.map(suitability => ({ ...createPhrase('fr').responses[0], suitability }));

test.each(['fr', 'it', 'cs', 'el', 'ja'])('the smallest %s source passes', code => {
  expect(compileFixture(code)).not.toThrow();
});

describe('files', () => {
  const phrase = createPhrase('fr');
  const sections = { A: { one: phrase }, B: { one: { ...phrase, target: 'Un thé' } } };

  test.each([
    ['fr/language.yaml: The file does not exist', { 'language.yaml': null }],
    ['fr/scenarios/cafe.yaml: Map keys must be unique', { 'scenarios/cafe.yaml': 'a: 1\na: 2' }],
    ['fr/scenarios/taxi.yaml: Missing universal scenario', { 'scenarios/taxi.yaml': null }],
    ['zoo: The key is not in scenarios.yaml', { 'scenarios/zoo.yaml': createScenario({}) }],
    ['sections.Ordering.Bad_Key', createCafeFile({ Bad_Key: phrase })],
    ['one: Duplicate phrase key', { 'scenarios/cafe.yaml': { note: 'Note.', sections } }],
    ['two: Duplicate target', createCafeFile({ one: phrase, two: phrase })],
    ['must be kebab-case ASCII', { 'cities/Paris.yaml': createCity({}) }],
    ['differ from every scenario key', { 'cities/spa.yaml': createCity({}) }],
  ])('reports "%s"', (message, files) => {
    expect(compileFixture('fr', files)).toThrow(message);
  });

  test('reports the errors of several files together', () => {
    const files = { 'scenarios/bar.yaml': '[', 'scenarios/cafe.yaml': '[' };
    expect(compileFixture('fr', files)).toThrow(/bar\.yaml.*cafe\.yaml/s);
  });

  test('reports a tag value that occurs under two keys', () => {
    const directory = createTemporaryDirectory();
    const yaml = 'cafe: { title: Café, group: universal, osmTags: [amenity=cafe, shop=cafe] }';
    writeFileSync(join(directory, 'scenarios.yaml'), yaml);
    expect(() => loadScenarioCatalog(directory)).toThrow('amenity=cafe and shop=cafe');
  });
});

describe('phrases', () => {
  const responses = createResponses('unknown', 'unsuitable');
  const dietary = { dietaryRestriction: 'egg', responses };

  test.each([
    ['fr', 'Unrecognized key: "englsh"', { englsh: 'Typo' }],
    ['fr', 'at least 1 response', { responses: [] }],
    ['fr', 'suitability needs a dietaryRestriction', { responses }],
    ['fr', 'needs speakerRole traveller', { ...dietary, speakerRole: 'staff' }],
    ['fr', 'Every response needs a suitability', { dietaryRestriction: 'egg' }],
    ['fr', 'No response is "unsuitable"', { ...dietary, responses: responses.slice(0, 1) }],
    ['fr', 'suitability: Invalid option', { ...dietary, responses: createResponses('suitable') }],
    ['fr', 'A diet stays off the widget', { ...dietary, isWidgetEligible: true }],
    ['fr', 'Unknown intent "fly"', { intent: 'fly' }],
    ['fr', 'JP has no emergency number', { countryCodes: ['JP'] }],
    ['ja', '"方" has several readings', { target: 'この方' }],
    ['fr', '"2", which cannot be spoken', { target: '2 cafés' }],
    ['fr', 'feminineForm: target contains "("', { feminineForm: 'Prêt(e)' }],
    ['fr', 'not in Latin script', { target: 'Un cαfé' }],
    ['el', '"o", which is not in Greek script', { target: 'Νερo' }],
    ['ja', 'not in Japanese script', { target: 'hai' }],
    ['fr', 'pronunciation is required', { pronunciation: undefined }],
    ['fr', "not spelled with the pronunciation key's symbols", { pronunciation: 'qah' }],
    ['fr', 'must have no stressed syllable', { pronunciation: 'kah-FAY' }],
    ['it', 'has 0 stressed syllables', { pronunciation: 'grah-tsyeh' }],
    ['it', 'has 2 stressed syllables', { pronunciation: 'GRAH-TSYEH' }],
    ['it', 'mixes upper and lower case', { pronunciation: 'Grah-tsyeh' }],
    ['cs', 'must stress its first syllable', { pronunciation: 'proh-SEEM' }],
    ['it', 'No lexicon entry: mille', { target: 'Grazie mille' }],
  ])('%s reports %s', (code, message, overrides) => {
    const files = createCafeFile({ one: createPhrase(code, overrides) });
    expect(compileFixture(code, files)).toThrow(message);
  });
});

describe('venues', () => {
  test.each([
    ['fr', 'position is 30.0 km from the city', { position: getPosition(30_000) }],
    ['fr', 'scenario "onsen" is not', { scenario: 'onsen' }],
    ['el', 'name must be in Latin script', { name: 'Πλάτανος', localName: 'Πλάτανος' }],
    ['ja', 'localName is required', {}],
  ])('%s reports %s', (code, message, venue) => {
    expect(compileFixture(code, createCityFile(venue))).toThrow(`paris.yaml: flore: ${message}`);
  });

  test('an airport may lie far outside its city', () => {
    const files = createCityFile({ scenario: 'airport', position: getPosition(30_000) });
    expect(compileFixture('fr', files)).not.toThrow();
  });
});

test.each([
  ['it', 'grazie: Expected a tab', 'grazie'],
  ['it', 'a: Duplicate or unsorted entry', 'grazie\tGRAH-tsyeh\na\tah'],
  ['it', 'grazie: "grah-tsyeh" has 0 stressed', 'grazie\tgrah-tsyeh'],
  ['el', 'νερό: "NEH-roh" does not stress the syllable', 'νερό\tNEH-roh'],
])('the %s lexicon check reports %s', (code, message, lexicon) => {
  expect(compileFixture(code, { 'lexicon.tsv': lexicon })).toThrow(message);
});

describe('spelling', () => {
  const files = createCafeFile({ one: createPhrase('it', { target: 'Grazie, Zxqua' }) });

  test('reports a word that the dictionary lacks', async () => {
    expect(await checkSpelling(loadFixtureSource('it', files))).toMatchObject([
      { file: 'it/scenarios/cafe.yaml', message: expect.stringMatching(/: Zxqua$/) },
    ]);
  });

  test.each([
    ['accepted-words.txt', { 'accepted-words.txt': 'zxqua\n' }],
    ['a venue name', createCityFile({ name: 'Bar Zxqua' })],
  ])('accepts a word from %s', async (_name, extraFiles) => {
    expect(await checkSpelling(loadFixtureSource('it', { ...files, ...extraFiles }))).toEqual([]);
  });
});
