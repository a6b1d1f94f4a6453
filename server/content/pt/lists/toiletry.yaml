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
    target: pensos rápidos
    english: plasters
  bandage:
    label: Bandage
    target: uma ligadura
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: antissético
    english: antiseptic
  thermometer:
    label: Thermometer
    target: um termómetro
    english: a thermometer
  nappies:
    label: Nappies
    target: fraldas
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: toalhitas
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: leite para bebé
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: uma chupeta
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampões
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: pensos higiénicos
    english: sanitary towels
  condoms:
    label: Condoms
    target: preservativos
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: um teste de gravidez
    english: a pregnancy test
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
  toothpaste:
    label: Toothpaste
    target: pasta de dentes
    english: toothpaste
  soap:
    label: Soap
    target: sabonete
    english: soap
  shampoo:
    label: Shampoo
    target: champô
    english: shampoo
  deodorant:
    label: Deodorant
    target: desodorizante
    english: deodorant
  razor:
    label: Razor
    target: uma lâmina de barbear
    english: a razor
  tissues:
    label: Tissues
    target: lenços de papel
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: papel higiénico
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: líquido para lentes de contacto
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: gotas para os olhos
    english: eye drops
  earplugs:
    label: Earplugs
    target: tampões para os ouvidos
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: desinfetante para as mãos
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: uma máscara
    english: a face mask
  shower_gel:
    label: Shower gel
    target: gel de banho
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: loção pós-solar
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: um batom do cieiro
    english: lip balm
  tweezers:
    label: Tweezers
    target: uma pinça
    english: tweezers
  comb:
    label: Comb
    target: um pente
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: um biberão
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: detergente para a roupa
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: pensos para a incontinência
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: lentes de contacto
    english: contact lenses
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
