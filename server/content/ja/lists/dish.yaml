label: Dish
picker: choice
default: ramen
wordCategories:
  - Noodles
  - Rice dishes
  - Sushi and sashimi
  - Grilled and fried dishes
  - Hotpots and soups
  - Small dishes
  - Sweets and bread
  - Drinks
