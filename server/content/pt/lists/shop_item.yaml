label: Item
picker: choice
default: umbrella
wordCategories: [belongings, toiletries, clothes]
typed:
  target: '{text}'
  english: '{text}'
items:
  thermometer:
    label: Thermometer
    target: um termómetro
    english: a thermometer
  nappies:
    label: Nappies
    target: fraldas
    english: nappies
  tampons:
    label: Tampons
    target: tampões
    english: tampons
  sun_cream:
    label: Sun cream
    target: protetor solar
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: repelente de insetos
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: uma escova de dentes
    english: a toothbrush
  raincoat:
    label: Raincoat
    target: um impermeável
    english: a raincoat
  socks:
    label: Socks
    target: meias
    english: socks
  sandals:
    label: Sandals
    target: sandálias
    english: sandals
  swimsuit:
    label: Swimsuit
    target: um fato de banho
    english: a swimsuit
  hat:
    label: Hat
    target: um chapéu
    english: a hat
  charger:
    label: Charger
    target: um carregador
    english: a charger
  power_bank:
    label: Power bank
    target: uma bateria externa
    english: a power bank
  plug_adapter:
    label: Plug adapter
    target: um adaptador de tomada
    english: a plug adapter
  headphones:
    label: Headphones
    target: auscultadores
    english: headphones
  rucksack:
    label: Rucksack
    target: uma mochila
    english: a rucksack
  suitcase:
    label: Suitcase
    target: uma mala de viagem
    english: a suitcase
  sunglasses:
    label: Sunglasses
    target: óculos de sol
    english: sunglasses
  umbrella:
    label: Umbrella
    target: um guarda-chuva
    english: an umbrella
  towel:
    label: Towel
    target: uma toalha
    english: a towel
  batteries:
    label: Batteries
    target: pilhas
    english: batteries
  postcards:
    label: Postcards
    target: postais
    english: postcards
  stamps:
    label: Stamps
    target: selos
    english: stamps
  water_bottle:
    label: Water bottle
    target: uma garrafa de água reutilizável
    english: a reusable water bottle
  pen:
    label: Pen
    target: uma caneta
    english: a pen
  tent:
    label: Tent
    target: uma tenda
    english: a tent
  gas_canister:
    label: Gas canister
    target: um cartucho de gás
    english: a gas canister
  padlock:
    label: Padlock
    target: um cadeado
    english: a padlock
  soft_toy:
    label: Soft toy
    target: um peluche
    english: a soft toy
  crutches:
    label: Crutches
    target: canadianas
    english: crutches
  helmet:
    label: Helmet
    target: um capacete
    english: a helmet
  contact_lenses:
    label: Contact lenses
    target: lentes de contacto
    english: contact lenses
  laundry_detergent:
    label: Laundry detergent
    target: detergente para a roupa
    english: laundry detergent
  baby_bottle:
    label: Baby’s bottle
    target: um biberão
    english: a baby’s bottle
  glucose_test_strips:
    label: Blood glucose test strips
    target: tiras de teste de glicemia
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: uma joelheira elástica
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: agulhas para caneta de insulina
    english: insulin pen needles
