label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings]
items:
  hairdryer:
    label: Hairdryer
    target: einen Föhn
    english: a hairdryer
  kettle:
    label: Kettle
    target: einen Wasserkocher
    english: a kettle
  fan:
    label: Fan
    target: einen Ventilator
    english: a fan
  umbrella:
    label: Umbrella
    target: einen Regenschirm
    english: an umbrella
  plug_adapter:
    label: Plug adapter
    target: einen Reiseadapter
    english: a plug adapter
  iron:
    label: Iron
    target: ein Bügeleisen
    english: an iron
  charger:
    label: Charger
    target: ein Ladegerät
    english: a charger
  towel:
    label: Towel
    target: ein Handtuch
    english: a towel
  pillow:
    label: Pillow
    target: ein Kissen
    english: a pillow
  blanket:
    label: Blanket
    target: eine Decke
    english: a blanket
  pen:
    label: Pen
    target: einen Kugelschreiber
    english: a pen
  corkscrew:
    label: Corkscrew
    target: einen Korkenzieher
    english: a corkscrew
  padlock:
    label: Padlock
    target: ein Vorhängeschloss
    english: a padlock
  crutches:
    label: Crutches
    target: Krücken
    english: crutches
  jump_leads:
    label: Jump leads
    target: ein Starthilfekabel
    english: jump leads
  helmet:
    label: Helmet
    target: einen Helm
    english: a helmet
