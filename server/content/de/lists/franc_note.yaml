label: Amount
picker: stepper
default: '20'
items:
  '10':
    target: zehn Franken
    english: ten francs
  '20':
    target: zwanzig Franken
    english: twenty francs
  '50':
    target: fünfzig Franken
    english: fifty francs
  '100':
    target: hundert Franken
    english: a hundred francs
  '200':
    target: zweihundert Franken
    english: two hundred francs
