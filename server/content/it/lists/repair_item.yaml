label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  glasses:
    label: Glasses
    target: gli occhiali
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: gli occhiali da sole
    english: my sunglasses
  watch:
    label: Watch
    target: l’orologio
    english: my watch
  shoes:
    label: Shoes
    target: le scarpe
    english: my shoes
  suitcase:
    label: Suitcase
    target: la valigia
    english: my suitcase
  rucksack:
    label: Rucksack
    target: lo zaino
    english: my rucksack
  handbag:
    label: Handbag
    target: la borsa
    english: my handbag
  jacket:
    label: Jacket
    target: la giacca
    english: my jacket
  camera:
    label: Camera
    target: la macchina fotografica
    english: my camera
  bicycle:
    label: Bicycle
    target: la bicicletta
    english: my bicycle
  pushchair:
    label: Pushchair
    target: il passeggino
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: la sedia a rotelle
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: l’apparecchio acustico
    english: my hearing aid
