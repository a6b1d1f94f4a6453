label: Colour
picker: choice
default: black
wordCategories: [colour]
