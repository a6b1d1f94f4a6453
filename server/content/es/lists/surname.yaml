label: Name
picker: choice
default: smith
typed:
  target: '{text}'
  english: '{text}'
items:
  smith:
    target: Smith
    english: Smith
