label: Item
picker: choice
default: umbrella
wordCategories: [belongings, toiletries, clothes]
typed:
  target: '{text}'
  english: '{text}'
items:
  umbrella:
    target: un paraguas
    english: an umbrella
  charger:
    target: un cargador
    english: a charger
  plug_adapter:
    target: un adaptador de enchufe
    english: a plug adapter
  power_bank:
    target: una batería externa
    english: a power bank
  headphones:
    target: unos auriculares
    english: headphones
  suitcase:
    target: una maleta
    english: a suitcase
  rucksack:
    target: una mochila
    english: a rucksack
  sunglasses:
    target: unas gafas de sol
    english: sunglasses
  batteries:
    target: pilas
    english: batteries
  postcards:
    target: postales
    english: postcards
  padlock:
    target: un candado
    english: a padlock
  towel:
    target: una toalla
    english: a towel
  swimsuit:
    label: Swimsuit
    target: un bañador
    english: a swimsuit
  hat:
    label: Hat
    target: un sombrero
    english: a hat
  raincoat:
    label: Raincoat
    target: un chubasquero
    english: a raincoat
  sandals:
    label: Sandals
    target: unas sandalias
    english: sandals
  plasters:
    label: Plasters
    target: tiritas
    english: plasters
  bandage:
    label: Bandage
    target: una venda
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: un antiséptico
    english: antiseptic
  thermometer:
    label: Thermometer
    target: un termómetro
    english: a thermometer
  nappies:
    label: Nappies
    target: pañales
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: toallitas de bebé
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: leche de fórmula
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: un chupete
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampones
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: compresas
    english: sanitary towels
  condoms:
    label: Condoms
    target: preservativos
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: una prueba de embarazo
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: crema solar
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: repelente de insectos
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: un cepillo de dientes
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: pasta de dientes
    english: toothpaste
  soap:
    label: Soap
    target: jabón
    english: soap
  shampoo:
    label: Shampoo
    target: champú
    english: shampoo
  deodorant:
    label: Deodorant
    target: desodorante
    english: deodorant
  razor:
    label: Razor
    target: una maquinilla de afeitar
    english: a razor
  tissues:
    label: Tissues
    target: pañuelos de papel
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: papel higiénico
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: líquido para lentillas
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: colirio
    english: eye drops
  earplugs:
    label: Earplugs
    target: tapones para los oídos
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: gel hidroalcohólico
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: una mascarilla
    english: a face mask
  water_bottle:
    label: Water bottle
    target: una botella de agua reutilizable
    english: a reusable water bottle
  pen:
    label: Pen
    target: un bolígrafo
    english: a pen
  crutches:
    label: Crutches
    target: unas muletas
    english: crutches
  tent:
    label: Tent
    target: una tienda de campaña
    english: a tent
  gas_canister:
    label: Gas canister
    target: un cartucho de gas
    english: a gas canister
  soft_toy:
    label: Soft toy
    target: un peluche
    english: a soft toy
  helmet:
    label: Helmet
    target: un casco
    english: a helmet
  ski_boots:
    label: Ski boots
    target: unas botas de esquí
    english: ski boots
  contact_lenses:
    label: Contact lenses
    target: lentillas
    english: contact lenses
  after_sun:
    label: After-sun lotion
    target: crema para después del sol
    english: after-sun lotion
  baby_bottle:
    label: Baby’s bottle
    target: un biberón
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: detergente para la ropa
    english: laundry detergent
  glucose_test_strips:
    label: Blood glucose test strips
    target: tiras reactivas de glucosa
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: una rodillera
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: agujas para pluma de insulina
    english: insulin pen needles
