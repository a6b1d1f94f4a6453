label: Number
picker: choice
default: twelve
typed:
  target: '{text}'
  english: '{text}'
items:
  twelve:
    target: twaalf
    english: twelve
