import type { SearchableLine } from '../../../src/database/searchableLineRepository';
import type { PhraseDetail, Word } from '../../../src/domain/models';

function createDish(target: string, pronunciation: string, fields: Partial<Word>): Word {
  return {
    ...{ id: target, key: target, languageCode: 'fr', topic: 'menu', category: 'Starters' },
    ...{ target, pronunciation, audioText: target, english: target },
    ...fields,
  };
}

export const quiche = createDish('quiche lorraine', 'keesh loh-rehn', {
  description: 'Open tart of egg, cream and bacon, served warm.',
  usualIngredients: ['gluten', 'egg', 'milk', 'pork'],
});
export const crudites = createDish('crudités', 'kroo-dee-tay', {
  english: 'raw vegetables',
  description: 'Grated carrot, beetroot and cucumber in a dressing.',
  usualIngredients: ['mustard'],
});
export const fourteen = createDish('quatorze', 'kah-torz', {
  topic: 'number',
  category: 'number',
  english: '14',
});
export const words = [
  quiche,
  crudites,
  createDish('pissaladière', 'pee-sah-lah-dyehr', {
    english: 'onion tart',
    description: 'Flatbread from Nice with onions, anchovies and olives.',
    usualIngredients: ['gluten', 'fish'],
  }),
  createDish('île flottante', 'eel floh-tahnt', {
    category: 'Desserts',
    english: 'floating island',
  }),
  createDish('poussez', 'poo-say', { topic: 'sign', category: 'Doors', english: 'push' }),
  fourteen,
];

export function createSearchableLine({ phrase, ownerTitle }: PhraseDetail): SearchableLine {
  return { ...phrase, ownerTitle };
}
