label: Item
picker: choice
default: bag
wordCategories: [belongings, clothes]
items:
  bag:
    label: Bag
    target: una bolsa
    english: a bag
  rucksack:
    label: Rucksack
    target: una mochila
    english: a rucksack
  jacket:
    label: Jacket
    target: una chaqueta
    english: a jacket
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
  handbag:
    label: Handbag
    target: el bolso
    english: my handbag
  suitcase:
    label: Suitcase
    target: la maleta
    english: my suitcase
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
  pushchair:
    label: Pushchair
    target: el carrito de bebé
    english: my pushchair
  walking_stick:
    label: Walking stick
    target: el bastón
    english: my walking stick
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
  crutches:
    label: Crutches
    target: las muletas
    english: my crutches
  skis:
    label: Skis
    target: los esquís
    english: my skis
  tent:
    label: Tent
    target: la tienda de campaña
    english: my tent
  helmet:
    label: Helmet
    target: el casco
    english: my helmet
  ski_boots:
    label: Ski boots
    target: las botas de esquí
    english: my ski boots
