label: Name
picker: choice
default: alex
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  alex:
    target: Alex
    pronunciation: ah-lehks
    english: Alex
