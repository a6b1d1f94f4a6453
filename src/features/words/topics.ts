export const TOPIC_TITLES: Record<string, string> = {
  menu: 'Menu',
  sign: 'Signs',
  vocabulary: 'Words',
  number: 'Numbers',
};

export const WORD_TOPICS = Object.keys(TOPIC_TITLES);

export const NO_WARNING_CAUTION = 'No warning never means safe. Recipes vary, so always ask.';
