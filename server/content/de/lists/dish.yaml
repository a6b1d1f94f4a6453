label: Dish
picker: choice
default: wiener_schnitzel
wordCategories: [Soups, Cold dishes and snacks, Sausages, Meat dishes, Fish, Dumplings and cheese, Vegetables and sides, Cakes and desserts]
typed:
  target: '{text}'
  english: '{text}'
