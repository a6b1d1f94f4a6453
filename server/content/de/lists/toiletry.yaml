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
    target: Pflaster
    english: plasters
  nappies:
    label: Nappies
    target: Windeln
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: Feuchttücher
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: Säuglingsmilch
    english: baby formula
  tampons:
    label: Tampons
    target: Tampons
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: Binden
    english: sanitary towels
  condoms:
    label: Condoms
    target: Kondome
    english: condoms
  sun_cream:
    label: Sun cream
    target: Sonnencreme
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: Insektenschutz
    english: insect repellent
  toothpaste:
    label: Toothpaste
    target: Zahnpasta
    english: toothpaste
  soap:
    label: Soap
    target: Seife
    english: soap
  shampoo:
    label: Shampoo
    target: Shampoo
    english: shampoo
  tissues:
    label: Tissues
    target: Taschentücher
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: Toilettenpapier
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: Kontaktlinsenlösung
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: Augentropfen
    english: eye drops
  earplugs:
    label: Earplugs
    target: Ohrstöpsel
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: Handdesinfektionsmittel
    english: hand sanitiser
  antiseptic:
    label: Antiseptic
    target: Wunddesinfektionsmittel
    english: antiseptic
  bandage:
    label: Bandage
    target: einen Verband
    english: a bandage
  dummy:
    label: Baby’s dummy
    target: einen Schnuller
    english: a baby’s dummy
  pregnancy_test:
    label: Pregnancy test
    target: einen Schwangerschaftstest
    english: a pregnancy test
  razor:
    label: Razor
    target: einen Rasierer
    english: a razor
  thermometer:
    label: Thermometer
    target: ein Fieberthermometer
    english: a thermometer
  deodorant:
    label: Deodorant
    target: ein Deo
    english: a deodorant
  toothbrush:
    label: Toothbrush
    target: eine Zahnbürste
    english: a toothbrush
  face_mask:
    label: Face mask
    target: eine Schutzmaske
    english: a face mask
  shower_gel:
    label: Shower gel
    target: Duschgel
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: After-Sun-Lotion
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: Lippenbalsam
    english: lip balm
  tweezers:
    label: Tweezers
    target: eine Pinzette
    english: tweezers
  comb:
    label: Comb
    target: einen Kamm
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: eine Babyflasche
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: Waschmittel
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: Inkontinenzeinlagen
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: Kontaktlinsen
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: Blutzuckerteststreifen
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: eine Kniebandage
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: Nadeln für den Insulinpen
    english: insulin pen needles
