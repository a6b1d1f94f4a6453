label: Dish
picker: choice
default: tortilla_de_patatas
wordCategories:
  [
    Tapas and starters,
    Soups and stews,
    Rice and eggs,
    Meat,
    Fish and seafood,
    Vegetables and salads,
    Cured meats and cheese,
    Desserts and pastries
  ]
typed:
  target: '{text}'
  english: '{text}'
