label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: il passaporto
    english: my passport
  identity_card:
    label: Identity card
    target: la carta d’identità
    english: my identity card
  driving_licence:
    label: Driving licence
    target: la patente
    english: my driving licence
  wallet:
    label: Wallet
    target: il portafoglio
    english: my wallet
  bank_card:
    label: Bank card
    target: la carta di pagamento
    english: my bank card
  cash:
    label: Cash
    target: i contanti
    english: my cash
  phone:
    label: Phone
    target: il telefono
    english: my phone
  charger:
    label: Charger
    target: il caricatore
    english: my charger
  laptop:
    label: Laptop
    target: il computer
    english: my laptop
  tablet_computer:
    label: Tablet
    target: il tablet
    english: my tablet
  camera:
    label: Camera
    target: la macchina fotografica
    english: my camera
  headphones:
    label: Headphones
    target: le cuffie
    english: my headphones
  keys:
    label: Keys
    target: le chiavi
    english: my keys
  ticket:
    label: Ticket
    target: il biglietto
    english: my ticket
  glasses:
    label: Glasses
    target: gli occhiali
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: gli occhiali da sole
    english: my sunglasses
  watch:
    label: Watch
    target: l’orologio
    english: my watch
  ring:
    label: Ring
    target: l’anello
    english: my ring
  umbrella:
    label: Umbrella
    target: l’ombrello
    english: my umbrella
  hearing_aid:
    label: Hearing aid
    target: l’apparecchio acustico
    english: my hearing aid
  medicines:
    label: Medicines
    target: le medicine
    english: my medicines
  jacket:
    label: Jacket
    target: la giacca
    english: my jacket
  car_key:
    label: Car key
    target: la chiave della macchina
    english: my car key
  water_bottle:
    label: Water bottle
    target: la borraccia
    english: my water bottle
  pen:
    label: Pen
    target: la penna
    english: my pen
  soft_toy:
    label: Soft toy
    target: un peluche
    english: a soft toy
