label: Item
picker: choice
default: umbrella
wordCategories: [belongings, clothes, toiletries, home]
items:
  umbrella:
    label: Umbrella
    target: een paraplu
    english: an umbrella
  charger:
    label: Charger
    target: een oplader
    english: a charger
  power_bank:
    label: Power bank
    target: een powerbank
    english: a power bank
  plug_adapter:
    label: Plug adapter
    target: een reisstekker
    english: a plug adapter
  suitcase:
    label: Suitcase
    target: een koffer
    english: a suitcase
  rucksack:
    label: Rucksack
    target: een rugzak
    english: a rucksack
  raincoat:
    label: Raincoat
    target: een regenjas
    english: a raincoat
  toothbrush:
    label: Toothbrush
    target: een tandenborstel
    english: a toothbrush
  swimsuit:
    label: Swimsuit
    target: een badpak
    english: a swimsuit
  towel:
    label: Towel
    target: een handdoek
    english: a towel
  walking_stick:
    label: Walking stick
    target: een wandelstok
    english: a walking stick
  sun_cream:
    label: Sun cream
    target: zonnebrandcrème
    english: sun cream
  nappies:
    label: Nappies
    target: luiers
    english: nappies
  socks:
    label: Socks
    target: sokken
    english: socks
  gloves:
    label: Gloves
    target: handschoenen
    english: gloves
  water_bottle:
    label: Water bottle
    target: een waterfles
    english: a water bottle
  pen:
    label: Pen
    target: een pen
    english: a pen
  tent:
    label: Tent
    target: een tent
    english: a tent
  gas_canister:
    label: Gas canister
    target: een gasblikje
    english: a gas canister
  padlock:
    label: Padlock
    target: een hangslot
    english: a padlock
  helmet:
    label: Helmet
    target: een helm
    english: a helmet
  corkscrew:
    label: Corkscrew
    target: een kurkentrekker
    english: a corkscrew
  soft_toy:
    label: Soft toy
    target: een knuffel
    english: a soft toy
  crutches:
    label: Crutches
    target: krukken
    english: crutches
  jump_leads:
    label: Jump leads
    target: startkabels
    english: jump leads
  laundry_detergent:
    label: Laundry detergent
    target: wasmiddel
    english: laundry detergent
  contact_lenses:
    label: Contact lenses
    target: contactlenzen
    english: contact lenses
  baby_bottle:
    label: Baby’s bottle
    target: een zuigfles
    english: a baby’s bottle
