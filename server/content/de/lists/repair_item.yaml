label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  laptop:
    label: Laptop
    target: meinen Laptop
    english: my laptop
  rucksack:
    label: Rucksack
    target: meinen Rucksack
    english: my rucksack
  suitcase:
    label: Suitcase
    target: meinen Koffer
    english: my suitcase
  ring:
    label: Ring
    target: meinen Ring
    english: my ring
  pushchair:
    label: Pushchair
    target: meinen Kinderwagen
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: meinen Rollstuhl
    english: my wheelchair
  belt:
    label: Belt
    target: meinen Gürtel
    english: my belt
  glasses:
    label: Glasses
    target: meine Brille
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: meine Sonnenbrille
    english: my sunglasses
  camera:
    label: Camera
    target: meine Kamera
    english: my camera
  handbag:
    label: Handbag
    target: meine Handtasche
    english: my handbag
  watch:
    label: Watch
    target: meine Armbanduhr
    english: my watch
  jacket:
    label: Jacket
    target: meine Jacke
    english: my jacket
  shoes:
    label: Shoes
    target: meine Schuhe
    english: my shoes
  trousers:
    label: Trousers
    target: meine Hose
    english: my trousers
  phone:
    label: Phone
    target: mein Handy
    english: my phone
  hearing_aid:
    label: Hearing aid
    target: mein Hörgerät
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: mein Fahrrad
    english: my bicycle
  dress:
    label: Dress
    target: mein Kleid
    english: my dress
  skis:
    label: Skis
    target: meine Skier
    english: my skis
  ski_boots:
    label: Ski boots
    target: meine Skischuhe
    english: my ski boots
  tent:
    label: Tent
    target: mein Zelt
    english: my tent
