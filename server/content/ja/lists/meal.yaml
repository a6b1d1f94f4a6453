label: Dish
picker: choice
default: ramen
wordCategories:
  - Noodles
  - Rice dishes
  - Grilled and fried dishes
  - Hotpots and soups
  - Sushi and sashimi
