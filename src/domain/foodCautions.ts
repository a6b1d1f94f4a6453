export const SAFETY_LIMIT = 'Earshot can’t tell you that food is safe.';
export const FOOD_CAUTION = `This answers only this one question. ${SAFETY_LIMIT}`;
export const UNSUITABLE_CAUTION = 'Unsuitable. Don’t eat it.';
