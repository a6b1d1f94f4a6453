label: Room
picker: choice
default: '12'
items:
  '12':
    target: dodici
    english: twelve
typed:
  target: '{text}'
  english: '{text}'
