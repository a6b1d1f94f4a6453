label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: pasaportumu
    english: my passport
  identity_card:
    label: Identity card
    target: kimliğimi
    english: my identity card
  driving_licence:
    label: Driving licence
    target: ehliyetimi
    english: my driving licence
  wallet:
    label: Wallet
    target: cüzdanımı
    english: my wallet
  bank_card:
    label: Bank card
    target: banka kartımı
    english: my bank card
  cash:
    label: Cash
    target: paramı
    english: my cash
  phone:
    label: Phone
    target: telefonumu
    english: my phone
  charger:
    label: Charger
    target: şarj aletimi
    english: my charger
  laptop:
    label: Laptop
    target: dizüstü bilgisayarımı
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: tabletimi
    english: my tablet computer
  camera:
    label: Camera
    target: fotoğraf makinemi
    english: my camera
  headphones:
    label: Headphones
    target: kulaklığımı
    english: my headphones
  bag:
    label: Bag
    target: çantamı
    english: my bag
  handbag:
    label: Handbag
    target: el çantamı
    english: my handbag
  rucksack:
    label: Rucksack
    target: sırt çantamı
    english: my rucksack
  suitcase:
    label: Suitcase
    target: bavulumu
    english: my suitcase
  keys:
    label: Keys
    target: anahtarlarımı
    english: my keys
  ticket:
    label: Ticket
    target: biletimi
    english: my ticket
  glasses:
    label: Glasses
    target: gözlüğümü
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: güneş gözlüğümü
    english: my sunglasses
  watch:
    label: Watch
    target: saatimi
    english: my watch
  ring:
    label: Ring
    target: yüzüğümü
    english: my ring
  umbrella:
    label: Umbrella
    target: şemsiyemi
    english: my umbrella
  jacket:
    label: Jacket
    target: ceketimi
    english: my jacket
  medicines:
    label: Medicines
    target: ilaçlarımı
    english: my medicines
  pushchair:
    label: Pushchair
    target: bebek arabamı
    english: my pushchair
  walking_stick:
    label: Walking stick
    target: bastonumu
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: işitme cihazımı
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: bisikletimi
    english: my bicycle
  car_key:
    label: Car key
    target: araba anahtarımı
    english: my car key
  water_bottle:
    label: Water bottle
    target: mataramı
    english: my water bottle
  crutches:
    label: Crutches
    target: koltuk değneklerimi
    english: my crutches
  skis:
    label: Skis
    target: kayaklarımı
    english: my skis
  tent:
    label: Tent
    target: çadırımı
    english: my tent
  soft_toy:
    label: Soft toy
    target: peluş oyuncağımı
    english: my soft toy
