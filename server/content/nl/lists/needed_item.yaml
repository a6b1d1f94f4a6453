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
