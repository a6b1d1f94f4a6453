label: Room
picker: choice
default: sample
typed:
  target: '{text}'
  english: '{text}'
items:
  sample:
    label: '12'
    target: doce
    english: twelve
