label: Dish
picker: choice
default: mercimek_corbasi
wordCategories: [Breakfast, Soups, Meze and salads, Kebabs and grills, Home cooking, Breads and street food, Fish and seafood, Desserts, Drinks]
