label: Name
picker: choice
default: alex
typed:
  target: '{text}'
  english: '{text}'
items:
  alex:
    target: Alex
    english: Alex
