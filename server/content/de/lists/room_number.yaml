label: Room
picker: choice
default: two_hundred_and_four
typed:
  target: '{text}'
  english: '{text}'
items:
  two_hundred_and_four:
    label: Two hundred and four
    target: zweihundertvier
    english: two hundred and four
