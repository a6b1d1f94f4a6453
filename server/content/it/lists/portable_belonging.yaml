label: Item
picker: choice
default: wallet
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
  handbag:
    label: Bag
    target: la borsa
    english: my bag
  rucksack:
    label: Rucksack
    target: lo zaino
    english: my rucksack
  suitcase:
    label: Suitcase
    target: la valigia
    english: my suitcase
  pushchair:
    label: Pushchair
    target: il passeggino
    english: my pushchair
  walking_stick:
    label: Walking stick
    target: il bastone
    english: my walking stick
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
  crutches:
    label: Crutches
    target: le stampelle
    english: my crutches
  skis:
    label: Skis
    target: gli sci
    english: my skis
  tent:
    label: Tent
    target: la tenda da campeggio
    english: my tent
  helmet:
    label: Helmet
    target: il casco
    english: my helmet
  ski_boots:
    label: Ski boots
    target: gli scarponi da sci
    english: my ski boots
