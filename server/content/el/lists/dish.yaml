label: Dish
picker: choice
default: mousakas
wordCategories: [Dips and salads, Starters, Soups, Cooked dishes, Grills and meat, Fish and seafood, Cheese, Pies and bread, Sweets, Drinks]
