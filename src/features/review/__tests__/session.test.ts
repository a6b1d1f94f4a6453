import fc from 'fast-check';
import { createDeck } from '../deck';
import { isDue, MAX_INTERVAL_DAYS, scheduleReview } from '../schedule';
import { MAX_NEW_COUNT, selectSessionItems, summarizeToday } from '../session';
import { createSteps } from '../steps';

const TODAY = 20_800;
const CONTEXT = { languageCode: 'fr', speakerGender: null, slotLists: [] };
const TEXT = { target: 'a', pronunciation: 'a', audioText: 'a', english: 'a' };

const createPhrase = (id, fields) => ({
  id,
  ownerId: id.split('.')[0],
  languageCode: 'fr',
  ...TEXT,
  ...fields,
});
const createItems = itemCount =>
  Array.from({ length: itemCount }, (_, index) => ({
    phrase: createPhrase(`cafe.${index}`),
    starredValues: [],
  }));

function completeSession(deck, today, isKnown = () => true) {
  const items = selectSessionItems(deck, today);
  return deck.map(item =>
    items.includes(item)
      ? { ...item, review: scheduleReview(item.phrase.id, item.review, isKnown(), today) }
      : item,
  );
}

describe('the deck', () => {
  function listDeckIds(content, countryCode = null) {
    const defaults = {
      scenarios: [
        { id: 'cafe', group: 'universal' },
        { id: 'doctor', group: 'trip' },
        { id: 'basics', group: 'essentials' },
      ],
      keyPhrases: ['basics.1', 'cafe.1', 'cafe.2', 'doctor.1'].map(id => createPhrase(id)),
      favourites: [],
      playedPhraseIds: [],
      reviews: [],
    };
    return createDeck({ ...defaults, ...content }, CONTEXT, countryCode).map(
      ({ phrase }) => phrase.id,
    );
  }

  test('takes the core scenarios in turn before the others', () => {
    expect(listDeckIds({})).toEqual(['cafe.1', 'basics.1', 'cafe.2', 'doctor.1']);
  });

  test('starts with the favourites, then the played phrases, each once', () => {
    const favourites = [{ phrase: createPhrase('cafe.2'), slotValues: {} }];
    expect(listDeckIds({ favourites, playedPhraseIds: ['doctor.1'] })).toEqual([
      'cafe.2',
      'doctor.1',
      'cafe.1',
      'basics.1',
    ]);
  });

  test('omits the favourites of another language', () => {
    const favourites = [{ phrase: createPhrase('bar.1', { languageCode: 'it' }), slotValues: {} }];
    expect(listDeckIds({ favourites, keyPhrases: [] })).toEqual([]);
  });

  test('omits the key phrases of another country', () => {
    const keyPhrases = [createPhrase('cafe.1', { countryCodes: ['CH'] }), createPhrase('cafe.2')];
    expect(listDeckIds({ keyPhrases }, 'FR')).toEqual(['cafe.2']);
  });
});

describe('a session', () => {
  test('introduces a limited number of phrases', () => {
    expect(summarizeToday(createItems(180), TODAY).remainingCount).toBe(MAX_NEW_COUNT);
  });

  test('can be followed by an extra one, with other phrases', () => {
    const deck = completeSession(completeSession(createItems(180), TODAY), TODAY);
    expect(summarizeToday(deck, TODAY)).toMatchObject({
      remainingCount: 0,
      knownCount: 2 * MAX_NEW_COUNT,
    });
  });

  test('takes at most four minutes and completes its day, for any answers and clock changes', () => {
    const dayOffsets = fc.array(fc.oneof(fc.nat(5), fc.integer({ min: -400, max: 400 })), {
      maxLength: 30,
      size: 'max',
    });
    fc.assert(
      fc.property(dayOffsets, fc.infiniteStream(fc.boolean()), (offsets, answers) => {
        let [deck, today] = [createItems(60), TODAY];
        for (const offset of offsets) {
          today += offset;
          expect(summarizeToday(deck, today).minuteCount).toBeLessThanOrEqual(4);
          deck = completeSession(deck, today, () => answers.next().value);
          expect(summarizeToday(deck, today).remainingCount).toBe(0);
        }
      }),
      { seed: 20270111 },
    );
  });

  test('asks a new phrase, and then its reply without a grade', () => {
    const [item] = createItems(1);
    const question = { id: 'reply', phrase: item.phrase };
    expect(
      createSteps([item], [question], () => 0).map(step => [step.question, step.gradedItem]),
    ).toEqual([
      [undefined, item],
      [question, undefined],
    ]);
  });

  test('asks a favourite with its starred values', () => {
    const item = { ...createItems(1)[0], starredValues: [{ city: 'verona' }] };
    expect(createSteps([item], [], () => 0)).toMatchObject([{ slotValues: { city: 'verona' } }]);
  });
});

describe('the schedule', () => {
  const firstReview = scheduleReview('a', undefined, true, TODAY);

  test('lengthens the interval of a known phrase', () => {
    const secondReview = scheduleReview('a', firstReview, true, firstReview.dueDay);
    expect(secondReview.dueDay - firstReview.dueDay).toBeGreaterThan(firstReview.dueDay - TODAY);
  });

  test('repeats a missed phrase the next day', () => {
    expect(scheduleReview('a', firstReview, false, TODAY + 20).dueDay).toBe(TODAY + 21);
  });

  test('recovers from a review made a year ahead', () => {
    const futureReview = scheduleReview('a', firstReview, true, TODAY + 365);
    expect(isDue(futureReview, TODAY)).toBe(true);
    expect(scheduleReview('a', futureReview, true, TODAY).dueDay).toBeLessThanOrEqual(
      TODAY + MAX_INTERVAL_DAYS,
    );
  });

  test('repeats nothing after a flight west', () => {
    expect(isDue(firstReview, TODAY - 1)).toBe(false);
  });
});
