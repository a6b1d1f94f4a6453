label: Hotel
picker: choice
default: apollon
typed:
  target: '{text}'
  english: '{text}'
items:
  apollon:
    target: Απόλλων
    english: Apollon
