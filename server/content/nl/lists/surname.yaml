label: Name
picker: choice
default: smith
typed:
  target: '{text}'
  english: '{text}'
items:
  smith:
    label: Smith
    target: Smith
    english: Smith
