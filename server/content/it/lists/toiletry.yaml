label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  tampons:
    label: Tampons
    target: assorbenti interni
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: degli assorbenti
    english: sanitary towels
  plasters:
    label: Plasters
    target: dei cerotti
    english: plasters
  bandage:
    label: Bandage
    target: una benda
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: un disinfettante
    english: an antiseptic
  thermometer:
    label: Thermometer
    target: un termometro
    english: a thermometer
  nappies:
    label: Nappies
    target: dei pannolini
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: delle salviette umidificate
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: del latte artificiale
    english: baby formula
  dummy:
    label: Dummy
    target: un ciuccio
    english: a dummy
  condoms:
    label: Condoms
    target: dei preservativi
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: un test di gravidanza
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: una crema solare
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: un repellente per insetti
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: uno spazzolino da denti
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: un dentifricio
    english: toothpaste
  soap:
    label: Soap
    target: del sapone
    english: soap
  shampoo:
    label: Shampoo
    target: uno shampoo
    english: shampoo
  deodorant:
    label: Deodorant
    target: un deodorante
    english: deodorant
  razor:
    label: Razor
    target: un rasoio
    english: a razor
  tissues:
    label: Tissues
    target: dei fazzoletti di carta
    english: tissues
  contact_lens_solution:
    label: Contact lens solution
    target: del liquido per lenti a contatto
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: un collirio
    english: eye drops
  earplugs:
    label: Earplugs
    target: dei tappi per le orecchie
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: un igienizzante per le mani
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: una mascherina
    english: a face mask
  shower_gel:
    label: Shower gel
    target: un bagnoschiuma
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: un doposole
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: un burro di cacao
    english: lip balm
  tweezers:
    label: Tweezers
    target: delle pinzette
    english: tweezers
  comb:
    label: Comb
    target: un pettine
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: un biberon
    english: a baby’s bottle
  incontinence_pads:
    label: Incontinence pads
    target: assorbenti per incontinenza
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: delle lenti a contatto
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: delle strisce per la glicemia
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: una ginocchiera
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: degli aghi per penna da insulina
    english: insulin pen needles
