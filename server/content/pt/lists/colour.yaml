label: Colour
picker: choice
default: blue
wordCategories: [colour]
