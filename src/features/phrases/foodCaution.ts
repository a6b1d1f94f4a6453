export const FOOD_CAUTION =
  'This answers only this one question. Earshot can’t tell you that food is safe.';
