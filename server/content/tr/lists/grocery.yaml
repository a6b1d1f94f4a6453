label: Item
picker: choice
default: milk
wordCategories: [food, drink]
