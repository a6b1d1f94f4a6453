label: Item
picker: choice
default: phone
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: mijn paspoort
    english: my passport
  identity_card:
    label: Identity card
    target: mijn identiteitskaart
    english: my identity card
  driving_licence:
    label: Driving licence
    target: mijn rijbewijs
    english: my driving licence
  wallet:
    label: Wallet
    target: mijn portemonnee
    english: my wallet
  bank_card:
    label: Bank card
    target: mijn bankpas
    english: my bank card
  phone:
    label: Phone
    target: mijn telefoon
    english: my phone
  charger:
    label: Charger
    target: mijn oplader
    english: my charger
  power_bank:
    label: Power bank
    target: mijn powerbank
    english: my power bank
  plug_adapter:
    label: Plug adapter
    target: mijn reisstekker
    english: my plug adapter
  laptop:
    label: Laptop
    target: mijn laptop
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: mijn tablet
    english: my tablet computer
  camera:
    label: Camera
    target: mijn camera
    english: my camera
  headphones:
    label: Headphones
    target: mijn koptelefoon
    english: my headphones
  handbag:
    label: Handbag
    target: mijn handtas
    english: my handbag
  rucksack:
    label: Rucksack
    target: mijn rugzak
    english: my rucksack
  suitcase:
    label: Suitcase
    target: mijn koffer
    english: my suitcase
  keys:
    label: Keys
    target: mijn sleutels
    english: my keys
  ticket:
    label: Ticket
    target: mijn kaartje
    english: my ticket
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
  ring:
    label: Ring
    target: mijn ring
    english: my ring
  umbrella:
    label: Umbrella
    target: mijn paraplu
    english: my umbrella
  pushchair:
    label: Pushchair
    target: mijn buggy
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: mijn rolstoel
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: mijn wandelstok
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: mijn hoortoestel
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: mijn fiets
    english: my bicycle
  car_key:
    label: Car key
    target: mijn autosleutel
    english: my car key
  water_bottle:
    label: Water bottle
    target: mijn waterfles
    english: my water bottle
  crutches:
    label: Crutches
    target: mijn krukken
    english: my crutches
  helmet:
    label: Helmet
    target: mijn helm
    english: my helmet
  tent:
    label: Tent
    target: mijn tent
    english: my tent
  soft_toy:
    label: Soft toy
    target: de knuffel van mijn kind
    english: my child’s soft toy
