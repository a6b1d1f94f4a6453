import { statesDose } from '../statesDose';

// The sample doses of the released packs of schema 1.
test.each([
  'Once a day.',
  'Take one a day.',
  'Three times a day.',
  'Three times, after meals.',
  'Every eight hours.',
  'One of these tablets in the evening.',
  'One in the morning and one in the evening.',
  'One in the morning, one at night.',
  'Twice, morning and evening.',
  'Only once.',
  'Just once, at bedtime.',
])('"%s" states a dose', english => {
  expect(statesDose({ english })).toBe(true);
});

test.each(['I’ll write it on the box.', 'Tablets or drops?', 'One in the morning.'])(
  '"%s" states no dose',
  english => {
    expect(statesDose({ english })).toBe(false);
  },
);
