import { createFrenchPack } from '../../../test/fixtures/packs';
import { validatePack } from '../validatePack';

const INVALID = expect.objectContaining({ reason: 'invalid' });

describe('a phrase without a response', () => {
  function validateWithUnansweredPhrase() {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const pack = createFrenchPack();
    pack.responses = pack.responses.filter(response => response.phraseId !== 'fr.cafe.coffee');
    return { warn, phraseIds: validatePack(pack, 'fr').phrases.map(phrase => phrase.id) };
  }

  test('is skipped', () => {
    expect(validateWithUnansweredPhrase().phraseIds).not.toContain('fr.cafe.coffee');
  });

  test('is logged', () => {
    expect(validateWithUnansweredPhrase().warn).toHaveBeenCalledWith(
      expect.stringContaining('fr.cafe.coffee'),
    );
  });
});

test('unknown fields are ignored', () => {
  expect(validatePack({ ...createFrenchPack(), futureField: 1 }, 'fr').code).toBe('fr');
});

test('a pack of another language is invalid', () => {
  expect(() => validatePack(createFrenchPack(), 'it')).toThrow(INVALID);
});

test('a venue of an unknown city is invalid', () => {
  expect(() => validatePack({ ...createFrenchPack(), cities: [] }, 'fr')).toThrow(INVALID);
});

test.each([
  ['dietaryRestriction', 'nightshades'],
  ['answerInput', 'date'],
])('an unknown %s is accepted', (field, value) => {
  const pack = createFrenchPack();
  pack.phrases[0][field] = value;
  expect(validatePack(pack, 'fr').phrases).toHaveLength(pack.phrases.length);
});

test('a rejection names the field and the id', () => {
  const pack = createFrenchPack();
  pack.phrases[1].target = 7;
  expect(() => validatePack(pack, 'fr')).toThrow(
    expect.objectContaining({
      detail: expect.stringContaining('phrases.1.target of "fr.cafe.greeting"'),
    }),
  );
});
