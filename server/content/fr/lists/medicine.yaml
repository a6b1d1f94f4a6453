label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
