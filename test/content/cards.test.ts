import fc from 'fast-check';
import { LANGUAGE_CODES } from '../../src/domain/languages';
import { RELATIONS } from '../../src/domain/people';
import { buildPersonalCard } from '../../src/features/cards/buildCard';
import { listChoices } from '../../src/features/cards/cardChoices';
import { CARD_GROUPS } from '../../src/features/cards/cardKinds';
import {
  getCardAudioText,
  getCardShareText,
  getVerdict,
} from '../../src/features/cards/cardOutput';
import { loadRealPack } from './realPacks';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 150 };

describe.each(LANGUAGE_CODES)('the cards of %s', languageCode => {
  const { cardParts: parts, words } = loadRealPack(languageCode);
  const vocabulary = words.filter(word => word.topic === 'vocabulary');
  const context = { languageCode, speakerGender: 'feminine', slotLists: [], parts, vocabulary };
  const findWords = key => [...parts.items, ...vocabulary].find(item => item.key === key);
  const listKindChoices = kind =>
    CARD_GROUPS[kind].flatMap(group => listChoices(group, vocabulary, ''));
  const createPersonArbitrary = kind =>
    fc.record({
      relation: fc.constantFrom(...RELATIONS),
      entries: fc.shuffledSubarray(listKindChoices(kind), { minLength: 1, maxLength: 7 }),
    });
  const listTones = card =>
    card.responses.map(({ suitability }) => getVerdict(card, suitability).tone);

  test.each(Object.keys(CARD_GROUPS))('have words for every %s choice', kind => {
    expect(listKindChoices(kind).filter(({ key }) => !findWords(key))).toEqual([]);
  });

  test.each(Object.keys(CARD_GROUPS))('list each chosen %s item under its own group', kind => {
    const property = fc.property(createPersonArbitrary(kind), person => {
      const listedItems = buildPersonalCard(kind, person, context).sections.flatMap(
        ({ group, items }) => items.map(item => `${group} ${item.target}`),
      );
      const chosenItems = person.entries.map(
        ({ group, key }) => `${group} ${findWords(key).target}`,
      );
      expect(listedItems.sort()).toEqual(chosenItems.sort());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('play and share every chosen food', () => {
    const property = fc.property(createPersonArbitrary('food'), person => {
      const card = buildPersonalCard('food', person, context);
      for (const { key } of person.entries) {
        expect(getCardAudioText(card)).toContain(findWords(key).audioText);
        expect(getCardShareText(card)).toContain(findWords(key).target);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('can reassure only while the pack has words for every chosen food', () => {
    const property = fc.property(createPersonArbitrary('food'), fc.nat(12), (person, index) => {
      const removedKey = person.entries[index]?.key;
      const isKept = item => item.key !== removedKey;
      const card = buildPersonalCard('food', person, {
        ...context,
        parts: { ...parts, items: parts.items.filter(isKept) },
        vocabulary: vocabulary.filter(isKept),
      });
      expect(listTones(card)).toEqual([removedKey ? 'warning' : 'success', 'danger', 'warning']);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('ask about traces exactly when there is an allergy or coeliac disease', () => {
    const property = fc.property(createPersonArbitrary('food'), person => {
      const { closingTexts } = buildPersonalCard('food', person, context);
      expect(closingTexts.at(-1).english.includes('trace')).toBe(
        person.entries.some(({ group }) => group === 'allergy' || group === 'coeliac'),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
