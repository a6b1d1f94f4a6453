label: Amount
picker: stepper
default: '20'
items:
  '10':
    target: zehn Euro
    english: ten euros
  '20':
    target: zwanzig Euro
    english: twenty euros
  '50':
    target: fünfzig Euro
    english: fifty euros
  '100':
    target: hundert Euro
    english: a hundred euros
  '200':
    target: zweihundert Euro
    english: two hundred euros
