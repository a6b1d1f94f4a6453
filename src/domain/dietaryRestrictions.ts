import type { DietaryRestriction } from './models';

interface RestrictionDefinition {
  title: string;
  kind: 'allergy' | 'diet';
}

export const DIETARY_RESTRICTIONS: Record<DietaryRestriction, RestrictionDefinition> = {
  peanuts: { title: 'Peanuts', kind: 'allergy' },
  tree_nuts: { title: 'Tree nuts', kind: 'allergy' },
  coeliac: { title: 'Gluten (coeliac)', kind: 'allergy' },
  milk: { title: 'Milk', kind: 'allergy' },
  egg: { title: 'Egg', kind: 'allergy' },
  fish: { title: 'Fish', kind: 'allergy' },
  shellfish: { title: 'Shellfish', kind: 'allergy' },
  sesame: { title: 'Sesame', kind: 'allergy' },
  soy: { title: 'Soy', kind: 'allergy' },
  vegetarian: { title: 'Vegetarian', kind: 'diet' },
  vegan: { title: 'Vegan', kind: 'diet' },
  halal: { title: 'Halal', kind: 'diet' },
  kosher: { title: 'Kosher', kind: 'diet' },
};

export const RESTRICTION_KEYS = Object.keys(DIETARY_RESTRICTIONS) as DietaryRestriction[];

export function describeRestrictions(restrictions: DietaryRestriction[]): string {
  const titles = restrictions.map(
    restriction => DIETARY_RESTRICTIONS[restriction]?.title ?? restriction,
  );
  return titles.length > 0 ? titles.join(', ') : 'Choose allergies and diets';
}

export const DIETARY_CAUTION =
  'Earshot can’t tell you that food is safe. If the answer is unclear, don’t eat it.';
