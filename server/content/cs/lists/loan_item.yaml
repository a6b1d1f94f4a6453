label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings, toiletries]
items:
  hairdryer:
    label: Hairdryer
    target: fén
    english: a hairdryer
  iron:
    label: Iron
    target: žehličku
    english: an iron
  kettle:
    label: Kettle
    target: rychlovarnou konvici
    english: a kettle
  fan:
    label: Fan
    target: větrák
    english: a fan
  plug_adapter:
    label: Plug adapter
    target: adaptér do zásuvky
    english: a plug adapter
  charger:
    label: Charger
    target: nabíječku
    english: a charger
  umbrella:
    label: Umbrella
    target: deštník
    english: an umbrella
  blanket:
    label: Blanket
    target: deku
    english: a blanket
  pillow:
    label: Pillow
    target: polštář
    english: a pillow
  towel:
    label: Towel
    target: ručník
    english: a towel
  thermometer:
    label: Thermometer
    target: teploměr
    english: a thermometer
  corkscrew:
    label: Corkscrew
    target: vývrtku
    english: a corkscrew
  scissors:
    label: Some scissors
    target: nůžky
    english: some scissors
  tweezers:
    label: Tweezers
    target: pinzetu
    english: tweezers
  helmet:
    label: Helmet
    target: helmu
    english: a helmet
  pen:
    label: Pen
    target: propisku
    english: a pen
  crutches:
    label: Crutches
    target: berle
    english: crutches
  padlock:
    label: Padlock
    target: visací zámek
    english: a padlock
  jump_leads:
    label: Jump leads
    target: startovací kabely
    english: jump leads
