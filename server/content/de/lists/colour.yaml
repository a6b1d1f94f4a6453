label: Colour
picker: choice
default: blue
wordCategories: [colour]
typed:
  target: '{text}'
  english: '{text}'
