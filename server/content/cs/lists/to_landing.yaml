label: To
picker: choice
default: other_bank
typed:
  target: do zastávky {text}
  english: to {text}
items:
  other_bank:
    label: Other bank
    target: na druhý břeh
    english: to the other bank
  island:
    label: Island
    target: na ostrov
    english: to the island
  castle:
    label: Castle
    target: k hradu
    english: to the castle
  zoo:
    label: Zoo
    target: k zoo
    english: to the zoo
  dam:
    label: Dam
    target: k hrázi
    english: to the dam
  town_centre:
    label: Town centre
    target: do centra
    english: to the town centre
