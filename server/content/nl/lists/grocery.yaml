label: Food
picker: choice
default: milk
wordCategories: [food, drink]
typed:
  target: '{text}'
  english: '{text}'
