label: Item
picker: choice
default: umbrella
wordCategories: [belongings, toiletries]
typed:
  target: '{text}'
  english: '{text}'
items:
  umbrella:
    label: Umbrella
    target: einen Regenschirm
    english: an umbrella
  plug_adapter:
    label: Plug adapter
    target: einen Reiseadapter
    english: a plug adapter
  rucksack:
    label: Rucksack
    target: einen Rucksack
    english: a rucksack
  suitcase:
    label: Suitcase
    target: einen Koffer
    english: a suitcase
  walking_stick:
    label: Walking stick
    target: einen Gehstock
    english: a walking stick
  razor:
    label: Razor
    target: einen Rasierer
    english: a razor
  power_bank:
    label: Power bank
    target: eine Powerbank
    english: a power bank
  toothbrush:
    label: Toothbrush
    target: eine Zahnbürste
    english: a toothbrush
  charger:
    label: Charger
    target: ein Ladegerät
    english: a charger
  sunglasses:
    label: Sunglasses
    target: eine Sonnenbrille
    english: sunglasses
  headphones:
    label: Headphones
    target: Kopfhörer
    english: headphones
  sun_cream:
    label: Sun cream
    target: Sonnencreme
    english: sun cream
  nappies:
    label: Nappies
    target: Windeln
    english: nappies
  tampons:
    label: Tampons
    target: Tampons
    english: tampons
  baby_formula:
    label: Baby formula
    target: Säuglingsmilch
    english: baby formula
  insect_repellent:
    label: Insect repellent
    target: Insektenschutz
    english: insect repellent
  batteries:
    target: Batterien
    english: batteries
  postcards:
    target: Postkarten
    english: postcards
  stamps:
    target: Briefmarken
    english: stamps
  water_bottle:
    label: Water bottle
    target: eine Trinkflasche
    english: a water bottle
  pen:
    label: Pen
    target: einen Kugelschreiber
    english: a pen
  tent:
    label: Tent
    target: ein Zelt
    english: a tent
  gas_canister:
    label: Gas canister
    target: eine Gaskartusche
    english: a gas canister
  padlock:
    label: Padlock
    target: ein Vorhängeschloss
    english: a padlock
  soft_toy:
    label: Soft toy
    target: ein Kuscheltier
    english: a soft toy
  crutches:
    label: Crutches
    target: Krücken
    english: crutches
  contact_lenses:
    label: Contact lenses
    target: Kontaktlinsen
    english: contact lenses
  laundry_detergent:
    label: Laundry detergent
    target: Waschmittel
    english: laundry detergent
  baby_bottle:
    label: Baby’s bottle
    target: eine Babyflasche
    english: a baby’s bottle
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
