label: Dish
picker: choice
default: svickova
wordCategories: [Soups, Starters and pub snacks, Main dishes, Sides and salads, Desserts and cakes]
