label: Product
picker: choice
default: milk
wordCategories: [food, drink, toiletries]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
