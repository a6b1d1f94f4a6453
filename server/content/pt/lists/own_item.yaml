label: Item
picker: choice
default: phone
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: o meu passaporte
    english: my passport
  identity_card:
    label: Identity card
    target: o meu cartão de identidade
    english: my identity card
  driving_licence:
    label: Driving licence
    target: a minha carta de condução
    english: my driving licence
  wallet:
    label: Wallet
    target: a minha carteira
    english: my wallet
  bank_card:
    label: Bank card
    target: o meu cartão bancário
    english: my bank card
  phone:
    label: Phone
    target: o meu telemóvel
    english: my phone
  laptop:
    label: Laptop
    target: o meu computador portátil
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: o meu tablet
    english: my tablet computer
  camera:
    label: Camera
    target: a minha máquina fotográfica
    english: my camera
  headphones:
    label: Headphones
    target: os meus auscultadores
    english: my headphones
  handbag:
    label: Handbag
    target: a minha mala de mão
    english: my handbag
  rucksack:
    label: Rucksack
    target: a minha mochila
    english: my rucksack
  suitcase:
    label: Suitcase
    target: a minha mala de viagem
    english: my suitcase
  keys:
    label: Keys
    target: as minhas chaves
    english: my keys
  glasses:
    label: Glasses
    target: os meus óculos
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: os meus óculos de sol
    english: my sunglasses
  watch:
    label: Watch
    target: o meu relógio
    english: my watch
  ring:
    label: Ring
    target: o meu anel
    english: my ring
  umbrella:
    label: Umbrella
    target: o meu guarda-chuva
    english: my umbrella
  walking_stick:
    label: Walking stick
    target: a minha bengala
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: o meu aparelho auditivo
    english: my hearing aid
  car_key:
    label: Car key
    target: a chave do meu carro
    english: my car key
  water_bottle:
    label: Water bottle
    target: a minha garrafa de água
    english: my water bottle
  crutches:
    label: Crutches
    target: as minhas canadianas
    english: my crutches
  helmet:
    label: Helmet
    target: o meu capacete
    english: my helmet
  soft_toy:
    label: Soft toy
    target: um peluche
    english: a soft toy
