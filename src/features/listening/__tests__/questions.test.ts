import fc from 'fast-check';
import { createQuestions } from '../questions';

const createPhrase = (id, fields) => ({ id, ownerId: 'cafe', speakerRole: 'traveller', ...fields });
const createResponse = (phraseId, meaning, target = meaning) => ({
  id: `${phraseId}:${meaning}`,
  phraseId,
  english: meaning,
  target,
});

function createSeededQuestions(phrases, responses, preferredOwnerId) {
  return createQuestions(phrases, responses, preferredOwnerId, () => 0.5);
}

function getOptions(responses) {
  return createSeededQuestions([createPhrase('a'), createPhrase('b')], responses).find(
    question => question.phrase.id === 'a',
  ).options;
}

const ANSWERS = [
  createResponse('a', 'Pay at the till first.'),
  createResponse('a', 'I’ll bring it over.'),
];

test('another reply to the same phrase is an option', () => {
  expect(getOptions(ANSWERS)).toContain('I’ll bring it over.');
});

test('a paraphrase of the answer is not an option', () => {
  expect(getOptions([...ANSWERS, createResponse('b', 'You pay at the till.')])).not.toContain(
    'You pay at the till.',
  );
});

test('two pleasantries are not offered together', () => {
  const responses = [
    createResponse('a', 'Not at all.'),
    createResponse('a', 'You’re welcome.'),
    createResponse('a', 'Mind the step.'),
  ];
  expect(getOptions(responses)).toEqual(['Not at all.', 'Mind the step.']);
});

test('another translation of the same reply is not an option', () => {
  const responses = [...ANSWERS, createResponse('b', 'Go and see our cashier.', ANSWERS[0].target)];
  expect(getOptions(responses)).not.toContain('Go and see our cashier.');
});

test('the traveller’s own answers are not asked', () => {
  expect(createSeededQuestions([createPhrase('a', { speakerRole: 'staff' })], ANSWERS)).toEqual([]);
});

test('a venue’s phrases come before its scenario’s', () => {
  const phrases = [createPhrase('a'), createPhrase('b', { ownerId: 'flore' })];
  const responses = [...ANSWERS, createResponse('b', 'Upstairs.'), createResponse('b', 'Outside.')];
  expect(createSeededQuestions(phrases, responses, 'flore')[0].phrase.id).toBe('b');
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
