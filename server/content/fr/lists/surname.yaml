label: Name
picker: choice
default: smith
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  smith:
    target: Smith
    pronunciation: smees
    english: Smith
