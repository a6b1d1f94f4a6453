import fc from 'fast-check';
import { listFirstResults } from '../../bench/search/listFirstResults';
import { readQueries } from '../../bench/search/readQueries';
import { migrateDatabase } from '../../src/database/migrations';
import { importPack } from '../../src/database/packImport';
import { buildSearchIndex, parseSearchIndex } from '../../src/features/search/indexing/searchIndex';
import { loadSearchContent } from '../../src/features/search/indexing/storedIndex';
import { NEAREST_TITLE, SAY_TITLE, searchPack } from '../../src/features/search/searchPack';
import { createTestDatabase } from '../fakes/createTestDatabase';
import { loadRealPack } from './realPacks';

const ANYWHERE = { countryCode: null, ownerIds: [] };
const indexedPacks = new Map();

async function loadIndexedPack(code) {
  if (!indexedPacks.has(code)) {
    const pack = loadRealPack(code);
    const database = await createTestDatabase();
    await migrateDatabase(database);
    await importPack(database, pack, 0);
    const text = await buildSearchIndex(code, await loadSearchContent(database, code));
    indexedPacks.set(code, { ...pack, index: parseSearchIndex(code, text) });
  }
  return indexedPacks.get(code);
}

async function listResults(code, query, ownerIds) {
  return listFirstResults(await loadIndexedPack(code), query, ownerIds);
}

async function listMatchTexts(code, query) {
  const results = await listResults(code, query);
  return results.filter(({ title }) => title !== NEAREST_TITLE).map(({ text }) => text);
}

beforeEach(() => jest.useRealTimers());

test.each(readQueries('tuning.tsv'))(
  '$code $kind: "$query" is answered in the first five results',
  async ({ code, query, expected }) => {
    const texts = (await listResults(code, query)).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringMatching(expected));
  },
);

describe('ranking', () => {
  test.each([
    ['it', 'toilet', /ask_toilet$/],
    ['ja', 'water', /water, please/],
    ['fr', 'ticket', /tickets?\b.*please/],
    ['it', 'ibuprofen', /have ibuprofen/],
    ['it', 'lost my passport', /lost my passport/],
    ['es', 'allergic reaction', /allergic reaction/],
    ['de', 'is there sugar in this', /contain sugar|^Is there sugar/],
    ['de', 'ticket to Zurich', /^A ticket to Zurich/],
    ['de', "you're in my seat", /claim_reserved_seat$/],
    ['de', 'I have a booking', /^I have a booking/],
    ['fr', 'could you help me please', /^Can you help me\?/],
    ['fr', 'oo ay la gar', /Où est la gare/],
    ['es', 'do kids go free', /children free/],
    ['ja', 'tattoos ok', /tattoo/],
    ['ja', 'atm foreign card', /foreign cards/],
    ['ja', 'top up suica', /top_up_travel_card$/],
    ['ja', 'staying two weeks', /for two weeks/],
  ])('%s "%s" starts with something to say', async (code, query, expected) => {
    const [first] = await listResults(code, query);
    expect(first).toEqual({ title: SAY_TITLE, text: expect.stringMatching(expected) });
  });

  test.each([
    ['it', 'carbonara', 'On the menu'],
    ['it', 'spingere', 'On signs'],
    ['ja', 'kashikomarimashita', 'You may hear'],
    ['de', 'Fahrkarten bitte', 'You may hear'],
    ['de', 'hofbr', 'Places'],
    ['fr', 'paris', 'Places'],
  ])('%s "%s" starts under "%s"', async (code, query, title) => {
    expect((await listResults(code, query))[0].title).toBe(title);
  });

  test('puts the lines of the current place first', async () => {
    const [first] = await listResults('it', 'tickets', ['it.museum']);
    expect(first.text).toMatch(/buy_museum_tickets$/);
  });

  test('leaves out the lines of another country', async () => {
    const { index } = await loadIndexedPack('it');
    const findFrancs = countryCode =>
      searchPack(index, 'did you say francs', { countryCode, ownerIds: [] })
        .flatMap(({ rows }) => rows)
        .some(({ entry }) => entry.line?.countryCodes?.includes('CH'));
    expect([findFrancs('CH'), findFrancs('IT')]).toEqual([true, false]);
  });

  test('finds a regional greeting from a neighbouring country', async () => {
    const { index } = await loadIndexedPack('de');
    const [{ rows }] = searchPack(index, 'Grüezi', { countryCode: 'DE', ownerIds: [] });
    expect(rows[0].entry.line ?? rows[0].entry.word).toMatchObject({
      target: expect.stringMatching(/grüezi/i),
      countryCodes: expect.arrayContaining(['CH']),
    });
  });
});

describe('what is not a match', () => {
  test.each([
    ['prednisone', /prednisolone/],
    ['low blood pressure', /high blood pressure/],
    ['allergic to quinoa', /./],
    ['allergic to walnuts', /peanuts/],
    ['lost my id', /passport/],
    ['I understand', /n’t understand/],
    ['i can breathe', /can’t breathe/],
    ['check in', /check out/],
    ['turn left', /turn right/],
    ['not spicy', /spicy salami/],
    ['table for 50', /table for/],
    ['allergic', /penicillin|peanuts|eggs/],
    ['prescription', /insulin/],
    ['I take medication', /warfarin|metformin/],
    ["I'm diabetic", /I have type|sugar/],
    ['blood pressure', /I have (high|low)/],
    ['is there sugar in this', /diabet/],
    ['sono allergico', /penicillin/],
    ['ho il diabete', /I have type/],
    ["I'm pregnant", /weeks/],
    ['I am vegetarian', /vegetables|I’m vegan/],
    ['no ice', /ice cream/],
    ['I need to sit down', /Would you like/],
    ['call me if you find it', /train|taxi/],
  ])('"%s" does not match %s', async (query, unexpected) => {
    expect(await listMatchTexts('it', query)).not.toContainEqual(expect.stringMatching(unexpected));
  });

  test.each(['de', 'es', 'ja'])(
    '%s: no fill-in matches with a default medical detail',
    async code => {
      const { index, words, slotLists } = await loadIndexedPack(code);
      const medicalIds = words
        .filter(({ category }) => ['medicine', 'condition', 'symptom'].includes(category))
        .map(({ id }) => id);
      const isMedical = ({ listId, defaultValue }) =>
        medicalIds.includes(
          slotLists
            .find(({ id }) => id === listId)
            .items.find(({ value }) => value === defaultValue).wordId,
        );
      const keywords = loadRealPack(code)
        .phrases.filter(({ slots }) => slots?.some(isMedical))
        .flatMap(phrase => phrase.keywords ?? []);
      const unsafeQueries = keywords.filter(query =>
        searchPack(index, query, ANYWHERE)
          .filter(({ title }) => title !== NEAREST_TITLE)
          .flatMap(({ rows }) => rows)
          .some(({ entry, slotValues }) =>
            entry.line?.slots?.some(slot => isMedical(slot) && !slotValues[slot.name]),
          ),
      );
      expect(keywords).not.toEqual([]);
      expect(unsafeQueries).toEqual([]);
    },
  );

  test('no medicine or food chooses one whose name it is not part of', async () => {
    const { index, words, slotLists } = await loadIndexedPack('it');
    const wrongChoices = words
      .filter(({ category }) => category === 'medicine' || category === 'food')
      .flatMap(word =>
        searchPack(index, `allergic to ${word.english}`, ANYWHERE)
          .filter(({ title }) => title !== NEAREST_TITLE)
          .flatMap(({ rows }) => rows)
          .flatMap(({ entry, slotValues }) =>
            (entry.line?.slots ?? []).map(({ name, listId, defaultValue }) =>
              slotLists
                .find(({ id }) => id === listId)
                .items.find(({ value }) => value === (slotValues[name] ?? defaultValue)),
            ),
          )
          .filter(item => item.wordId !== word.id && !item.english.includes(word.english))
          .map(item => `${word.english}: ${item.english}`),
      );
    expect(wrongChoices).toEqual([]);
  });
});

test('every listed number is found by its digits, and shows its words', async () => {
  const { index, words } = await loadIndexedPack('fr');
  for (const word of words.filter(
    ({ topic, countryCodes }) => topic === 'number' && !countryCodes,
  )) {
    expect(searchPack(index, word.english, ANYWHERE)[0].rows[0].entry.word.id).toBe(word.id);
  }
});

test('an unlisted number is played from its digits, above its parts', async () => {
  expect((await listResults('it', '347')).map(({ text }) => text)).toEqual([
    '347 | 347',
    '300 | trecento',
    '47 | quarantasette',
  ]);
});

test.each(['', '?!… --', "%'); --", 'z'.repeat(100)])('"%s" finds nothing', async query => {
  expect(await listResults('ja', query)).toEqual([]);
});

test('any text gives a bounded result without a repeated row', async () => {
  const { index } = await loadIndexedPack('ja');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary', maxLength: 200 }), fc.lorem()), query => {
      const rows = searchPack(index, query, ANYWHERE).flatMap(section => section.rows);
      expect(rows.length).toBeLessThan(100);
      expect(new Set(rows.map(({ entry }) => entry)).size).toBe(rows.length);
    }),
    { seed: 19 },
  );
});
