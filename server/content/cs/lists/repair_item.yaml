label: Item
picker: choice
default: glasses
wordCategories: [belongings]
items:
  phone:
    label: Phone
    target: telefon
    english: my phone
  laptop:
    label: Laptop
    target: notebook
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: tablet
    english: my tablet computer
  camera:
    label: Camera
    target: fotoaparát
    english: my camera
  headphones:
    label: Headphones
    target: sluchátka
    english: my headphones
  handbag:
    label: Handbag
    target: kabelku
    english: my handbag
  rucksack:
    label: Rucksack
    target: batoh
    english: my rucksack
  suitcase:
    label: Suitcase
    target: kufr
    english: my suitcase
  glasses:
    label: Glasses
    target: brýle
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: sluneční brýle
    english: my sunglasses
  watch:
    label: Watch
    target: hodinky
    english: my watch
  ring:
    label: Ring
    target: prsten
    english: my ring
  umbrella:
    label: Umbrella
    target: deštník
    english: my umbrella
  pushchair:
    label: Pushchair
    target: kočárek
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: invalidní vozík
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: naslouchátko
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: kolo
    english: my bicycle
  skis:
    label: Skis
    target: lyže
    english: my skis
  tent:
    label: Tent
    target: stan
    english: my tent
