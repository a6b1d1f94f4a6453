label: Item
picker: choice
default: passport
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
  hearing_aid:
    label: Hearing aid
    target: mijn hoortoestel
    english: my hearing aid
  car_key:
    label: Car key
    target: mijn autosleutel
    english: my car key
  water_bottle:
    label: Water bottle
    target: mijn waterfles
    english: my water bottle
  contact_lenses:
    label: Contact lenses
    target: mijn contactlenzen
    english: my contact lenses
  soft_toy:
    label: Soft toy
    target: de knuffel van mijn kind
    english: my child’s soft toy
