label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  glasses:
    label: Glasses
    target: mijn bril
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: mijn zonnebril
    english: my sunglasses
  watch:
    label: Watch
    target: mijn horloge
    english: my watch
  phone:
    label: Phone
    target: mijn telefoon
    english: my phone
  laptop:
    label: Laptop
    target: mijn laptop
    english: my laptop
  camera:
    label: Camera
    target: mijn camera
    english: my camera
  suitcase:
    label: Suitcase
    target: mijn koffer
    english: my suitcase
  rucksack:
    label: Rucksack
    target: mijn rugzak
    english: my rucksack
  shoes:
    label: Shoes
    target: mijn schoenen
    english: my shoes
  coat:
    label: Coat
    target: mijn jas
    english: my coat
  bicycle:
    label: Bicycle
    target: mijn fiets
    english: my bicycle
  pushchair:
    label: Pushchair
    target: mijn buggy
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: mijn rolstoel
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: mijn hoortoestel
    english: my hearing aid
  tent:
    label: Tent
    target: mijn tent
    english: my tent
