label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
