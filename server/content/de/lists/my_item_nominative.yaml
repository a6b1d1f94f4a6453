label: Item
picker: choice
default: wallet
wordCategories: [belongings, clothes]
items:
  passport:
    label: Passport
    target: mein Reisepass
    english: my passport
  identity_card:
    label: Identity card
    target: mein Personalausweis
    english: my identity card
  driving_licence:
    label: Driving licence
    target: mein Führerschein
    english: my driving licence
  wallet:
    label: Wallet
    target: mein Geldbeutel
    english: my wallet
  plug_adapter:
    label: Plug adapter
    target: mein Reiseadapter
    english: my plug adapter
  laptop:
    label: Laptop
    target: mein Laptop
    english: my laptop
  rucksack:
    label: Rucksack
    target: mein Rucksack
    english: my rucksack
  suitcase:
    label: Suitcase
    target: mein Koffer
    english: my suitcase
  ring:
    label: Ring
    target: mein Ring
    english: my ring
  umbrella:
    label: Umbrella
    target: mein Regenschirm
    english: my umbrella
  pushchair:
    label: Pushchair
    target: mein Kinderwagen
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: mein Rollstuhl
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: mein Gehstock
    english: my walking stick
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
  bicycle:
    label: Bicycle
    target: mein Fahrrad
    english: my bicycle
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
  bag:
    label: Bag
    target: meine Tasche
    english: my bag
  keys:
    label: Key
    target: mein Schlüssel
    english: my key
  glasses:
    label: Glasses
    target: meine Brille
    english: my pair of glasses
  car_key:
    label: Car key
    target: mein Autoschlüssel
    english: my car key
  helmet:
    label: Helmet
    target: mein Helm
    english: my helmet
  tent:
    label: Tent
    target: mein Zelt
    english: my tent
  skis:
    label: Skis
    target: mein Paar Skier
    english: my pair of skis
