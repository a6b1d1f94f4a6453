import { createPhraseSections, listNotes } from '../phraseCollection';

const createPhrase = (id, fields) => ({ id, ownerId: 'cafe', speakerRole: 'traveller', ...fields });

const collection = {
  scenario: {
    id: 'cafe',
    note: 'General.',
    countryNotes: [{ countryCodes: ['CH'], text: 'Francs.' }],
  },
  venue: { id: 'flore', countryCode: 'FR', note: 'Venue.' },
  venuePhrases: [
    createPhrase('sartre', { ownerId: 'flore', isSmallTalk: true }),
    createPhrase('terrace', { ownerId: 'flore' }),
  ],
  scenarioPhrases: [
    createPhrase('espresso', { section: 'Ordering', isKeyPhrase: true }),
    createPhrase('nuts', { section: 'Ordering', dietaryRestriction: 'tree_nuts' }),
    createPhrase('francs', { section: 'Paying', isKeyPhrase: true, countryCodes: ['CH'] }),
    createPhrase('bill', { section: 'Paying' }),
  ],
  dietaryPhrases: [],
};

function listIdsByTitle(traveller, changes) {
  const sections = createPhraseSections(
    { ...collection, ...changes },
    { countryCode: null, favourites: [], foodEntries: [], hasCards: false, ...traveller },
  );
  return Object.fromEntries(
    sections.map(({ title, rows }) => [title, rows.map(row => row.phrase.id)]),
  );
}

const createFavourite = phrase => ({ phrase, slotValues: {} });
const walnutAllergy = { foodEntries: [{ group: 'allergy', key: 'walnut' }] };

test('Start here has the allergy phrase, the favourites, the venue’s phrase, then the key phrases', () => {
  const favourites = [createFavourite(collection.scenarioPhrases[3])];
  expect(listIdsByTitle({ ...walnutAllergy, favourites })['Start here']).toEqual([
    'nuts',
    'bill',
    'terrace',
    'espresso',
  ]);
});

test('a starred key phrase is in Start here once', () => {
  const favourites = [createFavourite(collection.scenarioPhrases[0])];
  expect(listIdsByTitle({ favourites })['Start here']).toEqual(['espresso', 'terrace']);
});

test('a named section keeps the phrases that Start here also has', () => {
  expect(listIdsByTitle(walnutAllergy).Ordering).toEqual(['espresso', 'nuts']);
});

test('small talk comes last at a venue', () => {
  expect(listIdsByTitle()['At this venue']).toEqual(['terrace', 'sartre']);
});

test.each([
  ['FR', ['bill']],
  ['CH', ['francs', 'bill']],
  [null, ['francs', 'bill']],
])('in the country %s a section has %j', (countryCode, expectedIds) => {
  expect(listIdsByTitle({ countryCode }, { venue: null }).Paying).toEqual(expectedIds);
});

test('a venue’s notes follow its own country, wherever the traveller is', () => {
  expect(listNotes(collection, 'CH')).toEqual(['Venue.', 'General.']);
});

test('a regional note names its country', () => {
  expect(listNotes({ ...collection, venue: null }, null)).toContain('Switzerland: Francs.');
});
