label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  glasses:
    label: Glasses
    target: i miei occhiali
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: i miei occhiali da sole
    english: my sunglasses
  watch:
    label: Watch
    target: il mio orologio
    english: my watch
  shoes:
    label: Shoes
    target: le mie scarpe
    english: my shoes
  suitcase:
    label: Suitcase
    target: la mia valigia
    english: my suitcase
  rucksack:
    label: Rucksack
    target: il mio zaino
    english: my rucksack
  handbag:
    label: Handbag
    target: la mia borsa
    english: my handbag
  jacket:
    label: Jacket
    target: la mia giacca
    english: my jacket
  camera:
    label: Camera
    target: la mia macchina fotografica
    english: my camera
  bicycle:
    label: Bicycle
    target: la mia bicicletta
    english: my bicycle
  pushchair:
    label: Pushchair
    target: il mio passeggino
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: la mia sedia a rotelle
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: il mio apparecchio acustico
    english: my hearing aid
