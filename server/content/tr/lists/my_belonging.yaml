label: Item
picker: choice
default: wallet
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: pasaportum
    english: my passport
  identity_card:
    label: Identity card
    target: kimliğim
    english: my identity card
  driving_licence:
    label: Driving licence
    target: ehliyetim
    english: my driving licence
  wallet:
    label: Wallet
    target: cüzdanım
    english: my wallet
  bank_card:
    label: Bank card
    target: banka kartım
    english: my bank card
  cash:
    label: Cash
    target: param
    english: my cash
  phone:
    label: Phone
    target: telefonum
    english: my phone
  charger:
    label: Charger
    target: şarj aletim
    english: my charger
  laptop:
    label: Laptop
    target: dizüstü bilgisayarım
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: tabletim
    english: my tablet computer
  camera:
    label: Camera
    target: fotoğraf makinem
    english: my camera
  headphones:
    label: Headphones
    target: kulaklığım
    english: my headphones
  bag:
    label: Bag
    target: çantam
    english: my bag
  handbag:
    label: Handbag
    target: el çantam
    english: my handbag
  rucksack:
    label: Rucksack
    target: sırt çantam
    english: my rucksack
  suitcase:
    label: Suitcase
    target: bavulum
    english: my suitcase
  keys:
    label: Keys
    target: anahtarlarım
    english: my keys
  ticket:
    label: Ticket
    target: biletim
    english: my ticket
  glasses:
    label: Glasses
    target: gözlüğüm
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: güneş gözlüğüm
    english: my sunglasses
  watch:
    label: Watch
    target: saatim
    english: my watch
  ring:
    label: Ring
    target: yüzüğüm
    english: my ring
  umbrella:
    label: Umbrella
    target: şemsiyem
    english: my umbrella
  jacket:
    label: Jacket
    target: ceketim
    english: my jacket
  medicines:
    label: Medicines
    target: ilaçlarım
    english: my medicines
  pushchair:
    label: Pushchair
    target: bebek arabam
    english: my pushchair
  walking_stick:
    label: Walking stick
    target: bastonum
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: işitme cihazım
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: bisikletim
    english: my bicycle
  car_key:
    label: Car key
    target: araba anahtarım
    english: my car key
  water_bottle:
    label: Water bottle
    target: mataram
    english: my water bottle
  crutches:
    label: Crutches
    target: koltuk değneklerim
    english: my crutches
  skis:
    label: Skis
    target: kayaklarım
    english: my skis
  tent:
    label: Tent
    target: çadırım
    english: my tent
  soft_toy:
    label: Soft toy
    target: peluş oyuncağım
    english: my soft toy
