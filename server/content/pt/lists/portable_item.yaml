label: Item
picker: choice
default: phone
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
  hearing_aid:
    label: Hearing aid
    target: o aparelho auditivo
    english: my hearing aid
  medicines:
    label: Medicines
    target: os medicamentos
    english: my medicines
  car_key:
    label: Car key
    target: a chave do carro
    english: my car key
