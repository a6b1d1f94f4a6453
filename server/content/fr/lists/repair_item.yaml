label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  bicycle:
    label: Bicycle
    target: mon vélo
    pronunciation: mohn vay-loh
    english: my bicycle
  camera:
    label: Camera
    target: mon appareil photo
    pronunciation: mohn nah-pah-rehy foh-toh
    english: my camera
  glasses:
    label: Glasses
    target: mes lunettes
    pronunciation: may lew-neht
    english: my glasses
  handbag:
    label: Handbag
    target: mon sac à main
    pronunciation: mohn sahk ah man
    english: my handbag
  hearing_aid:
    label: Hearing aid
    target: mon appareil auditif
    pronunciation: mohn nah-pah-rehy oh-dee-teef
    english: my hearing aid
  jacket:
    label: Jacket
    target: ma veste
    pronunciation: mah vehst
    english: my jacket
  laptop:
    label: Laptop
    target: mon ordinateur portable
    pronunciation: mohn nor-dee-nah-tuhr por-tahbl
    english: my laptop
  phone:
    label: Phone
    target: mon téléphone
    pronunciation: mohn tay-lay-fon
    english: my phone
  pushchair:
    label: Pushchair
    target: ma poussette
    pronunciation: mah poo-seht
    english: my pushchair
  ring:
    label: Ring
    target: ma bague
    pronunciation: mah bahg
    english: my ring
  rucksack:
    label: Rucksack
    target: mon sac à dos
    pronunciation: mohn sahk ah doh
    english: my rucksack
  shoes:
    label: Shoes
    target: mes chaussures
    pronunciation: may shoh-sewr
    english: my shoes
  suitcase:
    label: Suitcase
    target: ma valise
    pronunciation: mah vah-leez
    english: my suitcase
  sunglasses:
    label: Sunglasses
    target: mes lunettes de soleil
    pronunciation: may lew-neht duh soh-lehy
    english: my sunglasses
  trousers:
    label: Trousers
    target: mon pantalon
    pronunciation: mohn pahn-tah-lohn
    english: my trousers
  watch:
    label: Watch
    target: ma montre
    pronunciation: mah mohntr
    english: my watch
  wheelchair:
    label: Wheelchair
    target: mon fauteuil roulant
    pronunciation: mohn foh-tuhy roo-lahn
    english: my wheelchair
  skis:
    label: Skis
    target: mes skis
    pronunciation: may skee
    english: my skis
  tent:
    label: Tent
    target: ma tente
    pronunciation: mah tahnt
    english: my tent
