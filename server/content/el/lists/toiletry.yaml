label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  plasters:
    label: Plasters
    target: τσιρότα
    english: plasters
  bandage:
    label: Bandage
    target: επίδεσμο
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: αντισηπτικό
    english: antiseptic
  thermometer:
    label: Thermometer
    target: θερμόμετρο
    english: a thermometer
  nappies:
    label: Nappies
    target: πάνες
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: μωρομάντιλα
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: βρεφικό γάλα
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: πιπίλα
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: ταμπόν
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: σερβιέτες
    english: sanitary towels
  condoms:
    label: Condoms
    target: προφυλακτικά
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: τεστ εγκυμοσύνης
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: αντηλιακό
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: εντομοαπωθητικό
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: οδοντόβουρτσα
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: οδοντόκρεμα
    english: toothpaste
  soap:
    label: Soap
    target: σαπούνι
    english: soap
  shampoo:
    label: Shampoo
    target: σαμπουάν
    english: shampoo
  deodorant:
    label: Deodorant
    target: αποσμητικό
    english: deodorant
  razor:
    label: Razor
    target: ξυραφάκι
    english: a razor
  tissues:
    label: Tissues
    target: χαρτομάντιλα
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: χαρτί υγείας
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: υγρό φακών επαφής
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: κολλύριο
    english: eye drops
  earplugs:
    label: Earplugs
    target: ωτοασπίδες
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: αντισηπτικό χεριών
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: μάσκα προστασίας
    english: a face mask
  shower_gel:
    label: Shower gel
    target: αφρόλουτρο
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: γαλάκτωμα για μετά τον ήλιο
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: βάλσαμο χειλιών
    english: lip balm
  tweezers:
    label: Tweezers
    target: τσιμπιδάκι
    english: tweezers
  comb:
    label: Comb
    target: χτένα
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: μπιμπερό
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: απορρυπαντικό ρούχων
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: σερβιέτες ακράτειας
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: φακούς επαφής
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: ταινίες μέτρησης σακχάρου
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: ελαστική επιγονατίδα
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: βελόνες για πένα ινσουλίνης
    english: insulin pen needles
