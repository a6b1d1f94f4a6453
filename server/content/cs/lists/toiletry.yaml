label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  plasters:
    label: Plasters
    target: náplasti
    english: plasters
  bandage:
    label: Bandage
    target: obvaz
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: dezinfekci na rány
    english: antiseptic
  thermometer:
    label: Thermometer
    target: teploměr
    english: a thermometer
  nappies:
    label: Nappies
    target: plenky
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: vlhčené ubrousky
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: kojenecké mléko
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: dudlík
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampony
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: vložky
    english: sanitary towels
  condoms:
    label: Condoms
    target: kondomy
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: těhotenský test
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: opalovací krém
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: repelent
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: zubní kartáček
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: zubní pastu
    english: toothpaste
  soap:
    label: Soap
    target: mýdlo
    english: soap
  shampoo:
    label: Shampoo
    target: šampon
    english: shampoo
  deodorant:
    label: Deodorant
    target: deodorant
    english: deodorant
  razor:
    label: Razor
    target: holicí strojek
    english: a razor
  tissues:
    label: Tissues
    target: papírové kapesníky
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: toaletní papír
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: roztok na kontaktní čočky
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: oční kapky
    english: eye drops
  earplugs:
    label: Earplugs
    target: špunty do uší
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: dezinfekci na ruce
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: roušku
    english: a face mask
  shower_gel:
    label: Shower gel
    target: sprchový gel
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: mléko po opalování
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: balzám na rty
    english: lip balm
  tweezers:
    label: Tweezers
    target: pinzetu
    english: tweezers
  comb:
    label: Comb
    target: hřeben
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: kojeneckou láhev
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: prací prostředek
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: inkontinenční vložky
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: kontaktní čočky
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: testovací proužky do glukometru
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: bandáž na koleno
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: jehly do inzulinového pera
    english: insulin pen needles
