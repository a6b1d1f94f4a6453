label: Name
picker: choice
default: alex
typed:
  target: '{text}'
  english: '{text}'
items:
  alex:
    label: Alex
    target: Alex
    english: Alex
