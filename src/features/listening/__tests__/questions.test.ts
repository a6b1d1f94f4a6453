import fc from 'fast-check';
import { createQuestions, listExchanges, rotateOptions, selectRoundQuestions } from '../questions';
import { advanceRound, answerQuestion, startRound } from '../round';

const createPhrase = (id, fields) => ({ id, ownerId: 'cafe', speakerRole: 'traveller', ...fields });
const createResponse = (phraseId, meaning, fields) => ({
  id: `${phraseId}:${meaning}`,
  phraseId,
  english: meaning,
  target: meaning,
  ...fields,
});

function createSeededQuestions(phrases, responses) {
  return createQuestions(listExchanges(phrases, responses, 'FR'), () => 0.5);
}

function getOptions(responses) {
  return createSeededQuestions([createPhrase('a'), createPhrase('b')], responses).find(
    question => question.phrase.id === 'a',
  ).options;
}

const ANSWERS = [
  createResponse('a', 'Pay at the till first.'),
  createResponse('a', 'The kitchen opens at noon.'),
];

test('another reply to the same phrase is an option', () => {
  expect(getOptions(ANSWERS)).toContain('The kitchen opens at noon.');
});

test('the opposite reply to the same phrase is an option', () => {
  expect(
    getOptions([createResponse('a', 'Yes, it is.'), createResponse('a', 'No, it isn’t.')]),
  ).toHaveLength(2);
});

test.each([
  ['It’s nothing.', 'No harm done.'],
  ['Not at all.', 'You’re welcome.'],
  ['Very well, and you?', 'Fine, thanks.'],
  ['Have a nice day!', 'Enjoy the rest of your stay!'],
  ['I’ll make you another.', 'Sorry, I’ll replace it.'],
  ['Pay at the till first.', 'You pay at the till.'],
])('"%s" is never offered against "%s"', (answer, synonym) => {
  const responses = [answer, synonym, 'Mind the wet floor.'].map(meaning =>
    createResponse('a', meaning),
  );
  expect(getOptions(responses)).toEqual([answer, 'Mind the wet floor.']);
});

test('another translation of the same reply is not an option', () => {
  const translation = createResponse('b', 'Settle up with our cashier.', {
    target: ANSWERS[0].target,
  });
  expect(getOptions([...ANSWERS, translation])).not.toContain(translation.english);
});

test.each([
  ['the traveller’s own answer', { speakerRole: 'staff' }, 'A green tea.', {}],
  ['a reply on a dose pad', { answerInput: 'dose' }, 'One in the morning.', {}],
  ['a dose in any other reply', {}, 'Three times a day.', {}],
  ['a reply of another country', {}, 'Six francs.', { countryCodes: ['CH'] }],
])('%s is neither asked nor offered', (_, phraseFields, meaning, responseFields) => {
  const responses = [createResponse('a', meaning, responseFields)];
  expect(listExchanges([createPhrase('a', phraseFields)], responses, 'FR')).toEqual([]);
});

test('a venue’s phrases come before its scenario’s', () => {
  const phrases = [createPhrase('a'), createPhrase('b', { ownerId: 'flore' })];
  const questions = createSeededQuestions(phrases, [...ANSWERS, createResponse('b', 'Upstairs.')]);
  expect(selectRoundQuestions(questions, 'flore')[0].phrase.id).toBe('b');
});

test('a missed question returns with every option at another index', () => {
  const options = fc.uniqueArray(fc.string(), { minLength: 2, maxLength: 4 });
  const fraction = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(options, fraction, (options, value) => {
      const round = answerQuestion(startRound([{ id: 'a', options }]), {
        value: '',
        isCorrect: false,
      });
      const [repeat] = advanceRound(round, question => rotateOptions(question, () => value)).queue;
      expect([...repeat.options].sort()).toEqual([...options].sort());
      expect(repeat.options.filter((option, index) => option === options[index])).toEqual([]);
    }),
    { seed: 20270111 },
  );
});

test('every question has its answer exactly once, among distinct options', () => {
  const phrases = ['a', 'b', 'c'].map(id => createPhrase(id));
  const meaning = fc.array(
    fc.constantFrom('pay', 'here', 'no', 'left', 'soon', 'closed', 'two', 'hot'),
    { minLength: 1, maxLength: 5 },
  );
  const response = fc
    .tuple(fc.constantFrom('a', 'b', 'c'), meaning)
    .map(([phraseId, words]) => createResponse(phraseId, words.join(' ')));
  fc.assert(
    fc.property(fc.array(response, { maxLength: 12 }), responses => {
      for (const question of createSeededQuestions(phrases, responses)) {
        expect(question.options).toContain(question.response.english);
        expect(new Set(question.options).size).toBe(question.options.length);
      }
    }),
    { seed: 20270111 },
  );
});
