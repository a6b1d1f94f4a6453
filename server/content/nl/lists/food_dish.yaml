label: Dish
picker: choice
default: stoofvlees
wordCategories:
  - Soups and starters
  - Main dishes
  - Desserts and baking
typed:
  target: '{text}'
  english: '{text}'
