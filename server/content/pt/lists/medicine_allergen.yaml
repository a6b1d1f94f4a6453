label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: '{text}'
  english: '{text}'
