import { describe, expect, test } from 'vitest';
import { compilePack } from '../../src/content/compile-pack.js';
import {
  createCity,
  createPhrase,
  createScenario,
  createVenue,
  loadFixtureSource,
} from '../support/content-fixture.js';

function compilePhrase(code, overrides, files = {}) {
  const cafe = createScenario({ order: createPhrase(code, overrides) });
  const pack = compilePack(loadFixtureSource(code, { 'scenarios/cafe.yaml': cafe, ...files }));
  const phrase = pack.phrases.find(({ id }) => id === `${code}.cafe.order`);
  return { ...phrase, responses: pack.responses.filter(({ phraseId }) => phraseId === phrase.id) };
}

test('a phrase has its owner, section and responses', () => {
  expect(compilePhrase('it')).toMatchObject({
    ownerType: 'scenario',
    ownerId: 'it.cafe',
    section: 'Ordering',
    speakerRole: 'traveller',
    responses: [{ id: 'it.cafe.order:0', meaning: 'Reply' }],
  });
});

test('a venue owns its note and phrases', () => {
  const city = createCity({ flore: createVenue({ phrases: { table: createPhrase('fr') } }) });
  const pack = compilePack(loadFixtureSource('fr', { 'cities/paris.yaml': city }));
  const ownedItems = [...pack.notes, ...pack.phrases].filter(
    item => item.ownerId === pack.venues[0].id,
  );
  expect(ownedItems.map(({ id }) => id)).toEqual(['fr.paris.flore:note', 'fr.paris.flore.table']);
});

test('scenarios follow the order of the catalog', () => {
  const { scenarios } = compilePack(loadFixtureSource('fr'));
  expect(scenarios.slice(0, 3).map(({ key }) => key)).toEqual(['cafe', 'restaurant', 'bakery']);
});

test('the pronunciation comes from the lexicon', () => {
  expect(compilePhrase('it').pronunciation).toBe('GRAH-tsyeh');
});

test("a line's own pronunciation overrides the lexicon", () => {
  expect(compilePhrase('it', { pronunciation: 'GRAH-tsee-eh' }).pronunciation).toBe('GRAH-tsee-eh');
});

test('a feminine form is a complete spoken line', () => {
  const files = { 'lexicon.tsv': 'grazie\tGRAH-tsyeh\npronta\tPROHN-tah\n' };
  expect(compilePhrase('it', { feminineForm: 'Pronta' }, files).feminineForm).toEqual({
    target: 'Pronta',
    pronunciation: 'PROHN-tah',
    audioText: 'Pronta',
  });
});

test('French punctuation is attached with a no-break space', () => {
  expect(compilePhrase('fr', { target: 'Un café ?' }).target).toBe('Un café\u00a0?');
});

test('text is normalised to NFC with typographic apostrophes', () => {
  expect(compilePhrase('fr', { target: "L'e\u0301te\u0301" }).target).toBe('L’été');
});

describe('a Japanese reply contains 辛い', () => {
  const response = { target: '辛いです', pronunciation: 'karai desu', meaning: 'It is spicy.' };

  test('it is rejected without a reading', () => {
    expect(() => compilePhrase('ja', { responses: [response] })).toThrow(
      'order.responses.0: "辛" has several readings',
    );
  });

  test('the spoken text has the reading that the pronunciation shows', () => {
    const { responses } = compilePhrase('ja', {
      responses: [{ ...response, audioText: 'からいです' }],
    });
    expect(responses).toMatchObject([{ ...response, audioText: 'からいです' }]);
  });
});
