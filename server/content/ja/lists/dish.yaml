label: Dish
picker: choice
default: ramen
wordCategories:
  - Noodles
  - Rice dishes
  - Grilled and fried dishes
  - Hotpots and soups
  - Sushi and sashimi
  - Fish
  - Shellfish
  - Meat and skewers
  - Small dishes
  - Sweets and bread
  - Drinks
