label: Dish
picker: choice
default: stoofvlees
wordCategories:
  [
    Soups and starters,
    Main dishes,
    Meat,
    Fish and seafood,
    Snacks and chips,
    Indonesian and Surinamese,
    Lunch and cheese,
    Vegetables and sides,
    Desserts and baking,
    Drinks
  ]
typed:
  target: '{text}'
  english: '{text}'
