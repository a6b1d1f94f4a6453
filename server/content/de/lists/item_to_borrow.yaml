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
