import { ACCESS_ITEM_KEYS, FOOD_ITEM_KEYS } from '../../src/content/schemas/cards.schema.js';
import { CARD_GROUP_KEYS } from '../../src/domain/pack-cards.schema.js';
import { SUITABILITIES } from '../../src/domain/pack-line.schema.js';

const mapKeys = (keys, value) => Object.fromEntries(keys.map(key => [key, value]));

/** The smallest valid cards.yaml: every part is `spokenLine`. */
export function createCards(spokenLine) {
  const line = { ...spokenLine, english: 'Severe; traces; oats; squid' };
  const statements = mapKeys(['self', 'son', 'daughter', 'malePartner', 'femalePartner'], line);
  const foodResponses = SUITABILITIES.map(suitability => ({ ...line, suitability }));
  return {
    ...mapKeys(['healthTitle', 'addressTitle', 'precaution'], line),
    groups: mapKeys(CARD_GROUP_KEYS, { title: line, statements }),
    questions: {
      ...mapKeys(['allergy', 'diet'], { ...line, responses: foodResponses }),
      ...mapKeys(['health', 'access', 'address'], { ...line, responses: [line, line] }),
    },
    items: mapKeys([...FOOD_ITEM_KEYS, ...ACCESS_ITEM_KEYS], line),
  };
}
