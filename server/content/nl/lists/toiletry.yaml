label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  plasters:
    label: Plasters
    target: pleisters
    english: plasters
  bandage:
    label: Bandage
    target: verband
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: ontsmettingsmiddel
    english: antiseptic
  thermometer:
    label: Thermometer
    target: een thermometer
    english: a thermometer
  nappies:
    label: Nappies
    target: luiers
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: billendoekjes
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: flesvoeding
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: een fopspeen
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampons
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: maandverband
    english: sanitary towels
  condoms:
    label: Condoms
    target: condooms
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: een zwangerschapstest
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: zonnebrandcrème
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: muggenspray
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: een tandenborstel
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: tandpasta
    english: toothpaste
  soap:
    label: Soap
    target: zeep
    english: soap
  shampoo:
    label: Shampoo
    target: shampoo
    english: shampoo
  deodorant:
    label: Deodorant
    target: deodorant
    english: deodorant
  razor:
    label: Razor
    target: een scheermes
    english: a razor
  tissues:
    label: Tissues
    target: papieren zakdoekjes
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: toiletpapier
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: lenzenvloeistof
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: oogdruppels
    english: eye drops
  earplugs:
    label: Earplugs
    target: oordopjes
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: handgel
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: een mondkapje
    english: a face mask
  shower_gel:
    label: Shower gel
    target: douchegel
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: aftersun
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: lippenbalsem
    english: lip balm
  tweezers:
    label: Tweezers
    target: een pincet
    english: tweezers
  comb:
    label: Comb
    target: een kam
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: een zuigfles
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: wasmiddel
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: incontinentieverband
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: contactlenzen
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: teststrips voor bloedsuiker
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: een kniebrace
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: naalden voor een insulinepen
    english: insulin pen needles
