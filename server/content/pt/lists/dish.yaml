label: Dish
picker: choice
default: bacalhau_a_bras
wordCategories: [Starters and snacks, Soups, Fish, Seafood, Meat dishes, Sides and bread, Desserts and cakes]
typed:
  target: '{text}'
  english: '{text}'
