label: Food
picker: choice
default: peanuts
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
