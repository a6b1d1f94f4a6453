label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
typed:
  target: '{text}'
  english: '{text}'
items:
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
  shower_gel:
    label: Shower gel
    target: gel de ducha
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: crema para después del sol
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: bálsamo labial
    english: lip balm
  tweezers:
    label: Tweezers
    target: unas pinzas de depilar
    english: tweezers
  comb:
    label: Comb
    target: un peine
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: un biberón
    english: a baby’s bottle
  incontinence_pads:
    label: Incontinence pads
    target: compresas para la incontinencia
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: lentillas
    english: contact lenses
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
