import type { CardParts } from './models';

export const RELATIONS = ['self', 'son', 'daughter', 'malePartner', 'femalePartner'] as const;
export type Relation = (typeof RELATIONS)[number];
export type CardGroupKey = keyof CardParts['groups'];

export interface CardEntry {
  /** A CardGroupKey. A stored entry of another group is kept, but not shown. */
  group: string;
  /** The key of a card item or of a vocabulary word. Null for text that the user typed. */
  key: string | null;
  /** In English, so that a card can name the entry when a pack has no words for it. */
  label: string;
}

export interface Person {
  id: string;
  relation: Relation;
  name: string;
  entries: CardEntry[];
}

export const ALLERGEN_LABELS = {
  peanuts: 'Peanuts',
  tree_nuts: 'Tree nuts',
  milk: 'Milk',
  egg: 'Egg',
  gluten: 'Gluten',
  wheat: 'Wheat',
  fish: 'Fish',
  shellfish: 'Shellfish',
  crustaceans: 'Crustaceans',
  molluscs: 'Molluscs',
  sesame: 'Sesame',
  soy: 'Soy',
  celery: 'Celery',
  mustard: 'Mustard',
  sulphites: 'Sulphites',
  lupin: 'Lupin',
  buckwheat: 'Buckwheat',
  prawn: 'Prawns',
  crab: 'Crab',
  walnut: 'Walnuts',
  cashew: 'Cashews',
};

export const DIET_LABELS = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
  pork: 'No pork',
  alcohol: 'No alcohol',
};

export const COELIAC_ENTRY: CardEntry = { group: 'coeliac', key: 'gluten', label: 'Gluten' };

const SEAFOOD = ['crustaceans', 'molluscs'];
const FLESH = ['meat', 'pork', 'offal', 'fish', ...SEAFOOD];

/** The `usualIngredients` that an item stands for, where they differ from its own key. */
const INGREDIENTS_BY_KEY: Record<string, string[]> = {
  coeliac: ['gluten'],
  wheat: ['gluten'],
  lactose: ['milk'],
  shellfish: SEAFOOD,
  prawn: ['crustaceans'],
  crab: ['crustaceans'],
  walnut: ['tree_nuts'],
  cashew: ['tree_nuts'],
  vegetarian: FLESH,
  vegan: [...FLESH, 'egg', 'milk'],
  halal: ['pork', 'alcohol'],
  kosher: ['pork', ...SEAFOOD],
};

export function listAvoidedIngredients(itemKey: string): string[] {
  return INGREDIENTS_BY_KEY[itemKey] ?? [itemKey];
}

/** Whether a phrase about `restriction` concerns `entry`. A diet matches only its own phrases. */
export function matchesRestriction({ key }: CardEntry, restriction: string): boolean {
  if (key === null || key in DIET_LABELS || restriction in DIET_LABELS) return key === restriction;
  const ingredients = listAvoidedIngredients(restriction);
  return listAvoidedIngredients(key).some(ingredient => ingredients.includes(ingredient));
}

function convertRestriction(key: string): CardEntry {
  const labels: Record<string, string> = { ...ALLERGEN_LABELS, ...DIET_LABELS };
  if (key === 'coeliac') return COELIAC_ENTRY;
  return { group: key in DIET_LABELS ? 'diet' : 'allergy', key, label: labels[key] ?? key };
}

/** The user, with the `dietaryRestrictions` that release 1.0 stored. */
export function createUser(dietaryRestrictions: string[] = []): Person {
  return {
    id: 'self',
    relation: 'self',
    name: '',
    entries: dietaryRestrictions.map(convertRestriction),
  };
}
