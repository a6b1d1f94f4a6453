label: Item
picker: choice
default: wallet
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: o passaporte
    english: my passport
  identity_card:
    label: Identity card
    target: o cartão de identidade
    english: my identity card
  driving_licence:
    label: Driving licence
    target: a carta de condução
    english: my driving licence
  wallet:
    label: Wallet
    target: a carteira
    english: my wallet
  bank_card:
    label: Bank card
    target: o cartão bancário
    english: my bank card
  cash:
    label: Cash
    target: o dinheiro
    english: my cash
  phone:
    label: Phone
    target: o telemóvel
    english: my phone
  charger:
    label: Charger
    target: o carregador
    english: my charger
  power_bank:
    label: Power bank
    target: a bateria externa
    english: my power bank
  laptop:
    label: Laptop
    target: o computador portátil
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: o tablet
    english: my tablet computer
  camera:
    label: Camera
    target: a máquina fotográfica
    english: my camera
  headphones:
    label: Headphones
    target: os auscultadores
    english: my headphones
  handbag:
    label: Handbag
    target: a mala de mão
    english: my handbag
  rucksack:
    label: Rucksack
    target: a mochila
    english: my rucksack
  suitcase:
    label: Suitcase
    target: a mala de viagem
    english: my suitcase
  keys:
    label: Keys
    target: as chaves
    english: my keys
  ticket:
    label: Ticket
    target: o bilhete
    english: my ticket
  glasses:
    label: Glasses
    target: os óculos
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: os óculos de sol
    english: my sunglasses
  watch:
    label: Watch
    target: o relógio
    english: my watch
  ring:
    label: Ring
    target: o anel
    english: my ring
  umbrella:
    label: Umbrella
    target: o guarda-chuva
    english: my umbrella
  pushchair:
    label: Pushchair
    target: o carrinho de bebé
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: a cadeira de rodas
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: a bengala
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: o aparelho auditivo
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: a bicicleta
    english: my bicycle
  coat:
    label: Coat
    target: o casaco
    english: my coat
  medicines:
    label: Medicines
    target: os medicamentos
    english: my medicines
  car_key:
    label: Car key
    target: a chave do carro
    english: my car key
  crutches:
    label: Crutches
    target: as canadianas
    english: my crutches
  helmet:
    label: Helmet
    target: o capacete
    english: my helmet
  skis:
    label: Skis
    target: os esquis
    english: my skis
  tent:
    label: Tent
    target: a tenda
    english: my tent
