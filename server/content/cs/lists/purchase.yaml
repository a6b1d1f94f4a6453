label: Item
picker: choice
default: umbrella
wordCategories: [belongings, toiletries]
items:
  wallet:
    label: Wallet
    target: peněženku
    english: a wallet
  phone:
    label: Phone
    target: telefon
    english: a phone
  charger:
    label: Charger
    target: nabíječku
    english: a charger
  power_bank:
    label: Power bank
    target: powerbanku
    english: a power bank
  plug_adapter:
    label: Plug adapter
    target: adaptér do zásuvky
    english: a plug adapter
  laptop:
    label: Laptop
    target: notebook
    english: a laptop
  tablet_computer:
    label: Tablet computer
    target: tablet
    english: a tablet computer
  camera:
    label: Camera
    target: fotoaparát
    english: a camera
  headphones:
    label: Headphones
    target: sluchátka
    english: headphones
  handbag:
    label: Handbag
    target: kabelku
    english: a handbag
  rucksack:
    label: Rucksack
    target: batoh
    english: a rucksack
  suitcase:
    label: Suitcase
    target: kufr
    english: a suitcase
  glasses:
    label: Glasses
    target: brýle
    english: glasses
  sunglasses:
    label: Sunglasses
    target: sluneční brýle
    english: sunglasses
  watch:
    label: Watch
    target: hodinky
    english: a watch
  ring:
    label: Ring
    target: prsten
    english: a ring
  umbrella:
    label: Umbrella
    target: deštník
    english: an umbrella
  pushchair:
    label: Pushchair
    target: kočárek
    english: a pushchair
  walking_stick:
    label: Walking stick
    target: hůl
    english: a walking stick
  bicycle:
    label: Bicycle
    target: kolo
    english: a bicycle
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
  water_bottle:
    label: Water bottle
    target: láhev na vodu
    english: a water bottle
  pen:
    label: Pen
    target: propisku
    english: a pen
  crutches:
    label: Crutches
    target: berle
    english: crutches
  tent:
    label: Tent
    target: stan
    english: a tent
  gas_canister:
    label: Gas canister
    target: plynovou kartuši
    english: a gas canister
  padlock:
    label: Padlock
    target: visací zámek
    english: a padlock
  jump_leads:
    label: Jump leads
    target: startovací kabely
    english: jump leads
  corkscrew:
    label: Corkscrew
    target: vývrtku
    english: a corkscrew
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
