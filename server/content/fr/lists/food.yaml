label: Food
picker: choice
default: onion
wordCategories: [food]
