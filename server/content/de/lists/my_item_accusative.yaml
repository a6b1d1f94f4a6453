label: Item
picker: choice
default: passport
wordCategories: [belongings, clothes]
items:
  passport:
    label: Passport
    target: meinen Reisepass
    english: my passport
  identity_card:
    label: Identity card
    target: meinen Personalausweis
    english: my identity card
  driving_licence:
    label: Driving licence
    target: meinen Führerschein
    english: my driving licence
  wallet:
    label: Wallet
    target: meinen Geldbeutel
    english: my wallet
  plug_adapter:
    label: Plug adapter
    target: meinen Reiseadapter
    english: my plug adapter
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
  umbrella:
    label: Umbrella
    target: meinen Regenschirm
    english: my umbrella
  pushchair:
    label: Pushchair
    target: meinen Kinderwagen
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: meinen Rollstuhl
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: meinen Gehstock
    english: my walking stick
  bank_card:
    label: Bank card
    target: meine Bankkarte
    english: my bank card
  power_bank:
    label: Power bank
    target: meine Powerbank
    english: my power bank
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
  glasses:
    label: Glasses
    target: meine Brille
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: meine Sonnenbrille
    english: my sunglasses
  keys:
    label: Keys
    target: meine Schlüssel
    english: my keys
  headphones:
    label: Headphones
    target: meine Kopfhörer
    english: my headphones
  cash:
    label: Cash
    target: mein Bargeld
    english: my cash
  phone:
    label: Phone
    target: mein Handy
    english: my phone
  charger:
    label: Charger
    target: mein Ladegerät
    english: my charger
  tablet_computer:
    label: Tablet computer
    target: mein Tablet
    english: my tablet computer
  ticket:
    label: Ticket
    target: mein Ticket
    english: my ticket
  hearing_aid:
    label: Hearing aid
    target: mein Hörgerät
    english: my hearing aid
  bag:
    label: Bag
    target: meine Tasche
    english: my bag
  car_key:
    label: Car key
    target: meinen Autoschlüssel
    english: my car key
  water_bottle:
    label: Water bottle
    target: meine Trinkflasche
    english: my water bottle
  crutches:
    label: Crutches
    target: meine Krücken
    english: my crutches
  skis:
    label: Skis
    target: meine Skier
    english: my skis
  ski_boots:
    label: Ski boots
    target: meine Skischuhe
    english: my ski boots
  helmet:
    label: Helmet
    target: meinen Helm
    english: my helmet
  tent:
    label: Tent
    target: mein Zelt
    english: my tent
  soft_toy:
    label: Soft toy
    target: das Kuscheltier meines Kindes
    english: my child’s soft toy
