label: Amount
picker: stepper
default: '20'
items:
  '15':
    target: fünfzehn
    english: fifteen
  '20':
    target: zwanzig
    english: twenty
  '25':
    target: fünfundzwanzig
    english: twenty-five
  '30':
    target: dreißig
    english: thirty
  '40':
    target: vierzig
    english: forty
  '50':
    target: fünfzig
    english: fifty
