label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings]
items:
  hairdryer:
    target: un secador de pelo
    english: a hairdryer
  kettle:
    target: un hervidor de agua
    english: a kettle
  iron:
    target: una plancha
    english: an iron
  fan:
    target: un ventilador
    english: a fan
  umbrella:
    target: un paraguas
    english: an umbrella
  charger:
    target: un cargador
    english: a charger
  plug_adapter:
    target: un adaptador de enchufe
    english: a plug adapter
  towel:
    target: una toalla
    english: a towel
  pillow:
    target: una almohada
    english: a pillow
  blanket:
    target: una manta
    english: a blanket
  corkscrew:
    target: un sacacorchos
    english: a corkscrew
  scissors:
    target: unas tijeras
    english: some scissors
  pen:
    label: Pen
    target: un bolígrafo
    english: a pen
  padlock:
    label: Padlock
    target: un candado
    english: a padlock
  helmet:
    label: Helmet
    target: un casco
    english: a helmet
  tweezers:
    label: Tweezers
    target: unas pinzas de depilar
    english: some tweezers
  jump_leads:
    label: Jump leads
    target: unas pinzas de arranque
    english: some jump leads
