label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings]
items:
  hairdryer:
    label: Hairdryer
    target: een föhn
    english: a hairdryer
  iron:
    label: Iron
    target: een strijkijzer
    english: an iron
  kettle:
    label: Kettle
    target: een waterkoker
    english: a kettle
  fan:
    label: Fan
    target: een ventilator
    english: a fan
  towel:
    label: Towel
    target: een handdoek
    english: a towel
  pillow:
    label: Pillow
    target: een kussen
    english: a pillow
  blanket:
    label: Blanket
    target: een deken
    english: a blanket
  umbrella:
    label: Umbrella
    target: een paraplu
    english: an umbrella
  charger:
    label: Charger
    target: een oplader
    english: a charger
  plug_adapter:
    label: Plug adapter
    target: een reisstekker
    english: a plug adapter
  pen:
    label: Pen
    target: een pen
    english: a pen
  corkscrew:
    label: Corkscrew
    target: een kurkentrekker
    english: a corkscrew
  padlock:
    label: Padlock
    target: een hangslot
    english: a padlock
  helmet:
    label: Helmet
    target: een helm
    english: a helmet
  tweezers:
    label: Tweezers
    target: een pincet
    english: tweezers
  jump_leads:
    label: Jump leads
    target: startkabels
    english: jump leads
  crutches:
    label: Crutches
    target: krukken
    english: crutches
