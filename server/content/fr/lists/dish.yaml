label: Dish
picker: choice
default: steak_frites
wordCategories:
  [
    Starters,
    Meat,
    Offal,
    Fish and seafood,
    Regional dishes,
    Belgian and Swiss,
    Sides and snacks,
    Cheese,
    Desserts and pastries,
    Drinks
  ]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
