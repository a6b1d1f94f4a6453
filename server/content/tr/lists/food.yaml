label: Food
picker: choice
default: peanuts
wordCategories: [food]
