label: Dish
picker: choice
default: lasagne
wordCategories:
  [
    Starters,
    Pasta and rice,
    Soups,
    Meat,
    Fish and seafood,
    Vegetables and sides,
    Pizza and street food,
    Cheese and cured meats,
    Desserts,
    Drinks
  ]
typed:
  target: '{text}'
  english: '{text}'
