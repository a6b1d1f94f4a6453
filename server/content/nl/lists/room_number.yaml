label: Room
picker: choice
default: twelve
typed:
  target: '{text}'
  english: '{text}'
items:
  twelve:
    label: Twelve
    target: twaalf
    english: twelve
