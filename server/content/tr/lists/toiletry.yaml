label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  plasters:
    label: Plasters
    target: yara bandı
    english: plasters
  bandage:
    label: Bandage
    target: sargı bezi
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: antiseptik
    english: antiseptic
  thermometer:
    label: Thermometer
    target: ateş ölçer
    english: a thermometer
  nappies:
    label: Nappies
    target: bebek bezi
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: ıslak mendil
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: bebek maması
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: emzik
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampon
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: hijyenik ped
    english: sanitary towels
  condoms:
    label: Condoms
    target: prezervatif
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: gebelik testi
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: güneş kremi
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: sinek kovucu
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: diş fırçası
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: diş macunu
    english: toothpaste
  soap:
    label: Soap
    target: sabun
    english: soap
  shampoo:
    label: Shampoo
    target: şampuan
    english: shampoo
  deodorant:
    label: Deodorant
    target: deodorant
    english: deodorant
  razor:
    label: Razor
    target: tıraş bıçağı
    english: a razor
  tissues:
    label: Tissues
    target: kâğıt mendil
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: tuvalet kâğıdı
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: lens solüsyonu
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: göz damlası
    english: eye drops
  earplugs:
    label: Earplugs
    target: kulak tıkacı
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: el dezenfektanı
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: maske
    english: a face mask
  shower_gel:
    label: Shower gel
    target: duş jeli
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: güneş sonrası losyonu
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: dudak nemlendiricisi
    english: lip balm
  tweezers:
    label: Tweezers
    target: cımbız
    english: tweezers
  comb:
    label: Comb
    target: tarak
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: biberon
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: çamaşır deterjanı
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: mesane pedi
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: kontakt lens
    english: contact lenses
  glucose_test_strips:
    target: kan şekeri ölçüm çubuğu
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: dizlik
    english: a knee support
  insulin_needles:
    target: insülin kalemi iğnesi
    english: insulin pen needles
