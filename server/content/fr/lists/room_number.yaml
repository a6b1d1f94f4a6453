label: Room
picker: choice
default: twelve
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  twelve:
    target: douze
    pronunciation: dooz
    english: twelve
