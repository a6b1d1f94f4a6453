label: Item
picker: choice
default: phone
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: mi pasaporte
    english: my passport
  identity_card:
    label: Identity card
    target: mi carné de identidad
    english: my identity card
  driving_licence:
    label: Driving licence
    target: mi carné de conducir
    english: my driving licence
  wallet:
    label: Wallet
    target: mi cartera
    english: my wallet
  bank_card:
    label: Bank card
    target: mi tarjeta bancaria
    english: my bank card
  phone:
    label: Phone
    target: mi móvil
    english: my phone
  charger:
    label: Charger
    target: mi cargador
    english: my charger
  power_bank:
    label: Power bank
    target: mi batería externa
    english: my power bank
  plug_adapter:
    label: Plug adapter
    target: mi adaptador de enchufe
    english: my plug adapter
  laptop:
    label: Laptop
    target: mi portátil
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: mi tableta
    english: my tablet computer
  camera:
    label: Camera
    target: mi cámara
    english: my camera
  headphones:
    label: Headphones
    target: mis auriculares
    english: my headphones
  handbag:
    label: Handbag
    target: mi bolso
    english: my handbag
  rucksack:
    label: Rucksack
    target: mi mochila
    english: my rucksack
  suitcase:
    label: Suitcase
    target: mi maleta
    english: my suitcase
  keys:
    label: Keys
    target: mis llaves
    english: my keys
  ticket:
    label: Ticket
    target: mi billete
    english: my ticket
  glasses:
    label: Glasses
    target: mis gafas
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: mis gafas de sol
    english: my sunglasses
  watch:
    label: Watch
    target: mi reloj
    english: my watch
  ring:
    label: Ring
    target: mi anillo
    english: my ring
  umbrella:
    label: Umbrella
    target: mi paraguas
    english: my umbrella
  pushchair:
    label: Pushchair
    target: mi carrito de bebé
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: mi silla de ruedas
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: mi bastón
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: mi audífono
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: mi bicicleta
    english: my bicycle
  car_key:
    label: Car key
    target: la llave de mi coche
    english: my car key
  water_bottle:
    label: Water bottle
    target: mi botella de agua
    english: my water bottle
  soft_toy:
    label: Soft toy
    target: un peluche
    english: a soft toy
  crutches:
    label: Crutches
    target: mis muletas
    english: my crutches
  skis:
    label: Skis
    target: mis esquís
    english: my skis
  helmet:
    label: Helmet
    target: mi casco
    english: my helmet
