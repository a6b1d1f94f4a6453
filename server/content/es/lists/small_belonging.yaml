label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: el pasaporte
    english: my passport
  identity_card:
    label: Identity card
    target: el carné de identidad
    english: my identity card
  driving_licence:
    label: Driving licence
    target: el carné de conducir
    english: my driving licence
  wallet:
    label: Wallet
    target: la cartera
    english: my wallet
  bank_card:
    label: Bank card
    target: la tarjeta bancaria
    english: my bank card
  cash:
    label: Cash
    target: el dinero en efectivo
    english: my cash
  phone:
    label: Phone
    target: el móvil
    english: my phone
  charger:
    label: Charger
    target: el cargador
    english: my charger
  power_bank:
    label: Power bank
    target: la batería externa
    english: my power bank
  plug_adapter:
    label: Plug adapter
    target: el adaptador de enchufe
    english: my plug adapter
  laptop:
    label: Laptop
    target: el portátil
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: la tableta
    english: my tablet computer
  camera:
    label: Camera
    target: la cámara
    english: my camera
  headphones:
    label: Headphones
    target: los auriculares
    english: my headphones
  keys:
    label: Keys
    target: las llaves
    english: my keys
  ticket:
    label: Ticket
    target: el billete
    english: my ticket
  glasses:
    label: Glasses
    target: las gafas
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: las gafas de sol
    english: my sunglasses
  watch:
    label: Watch
    target: el reloj
    english: my watch
  ring:
    label: Ring
    target: el anillo
    english: my ring
  umbrella:
    label: Umbrella
    target: el paraguas
    english: my umbrella
  hearing_aid:
    label: Hearing aid
    target: el audífono
    english: my hearing aid
  car_key:
    label: Car key
    target: la llave del coche
    english: my car key
  water_bottle:
    label: Water bottle
    target: la botella de agua
    english: my water bottle
  pen:
    label: Pen
    target: el bolígrafo
    english: my pen
  soft_toy:
    label: Soft toy
    target: un peluche
    english: a soft toy
