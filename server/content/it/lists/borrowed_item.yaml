label: Item
picker: choice
default: plug_adapter
wordCategories: [home, belongings]
items:
  plug_adapter:
    label: Adaptor
    target: un adattatore
    english: an adaptor
  hairdryer:
    label: Hairdryer
    target: un asciugacapelli
    english: a hairdryer
  iron:
    label: Iron
    target: un ferro da stiro
    english: an iron
  kettle:
    label: Kettle
    target: un bollitore
    english: a kettle
  fan:
    label: Fan
    target: un ventilatore
    english: a fan
  charger:
    label: Charger
    target: un caricatore
    english: a charger
  umbrella:
    label: Umbrella
    target: un ombrello
    english: an umbrella
  pillow:
    label: Pillow
    target: un cuscino
    english: a pillow
  blanket:
    label: Blanket
    target: una coperta
    english: a blanket
  towel:
    label: Towel
    target: un asciugamano
    english: a towel
  corkscrew:
    label: Corkscrew
    target: un cavatappi
    english: a corkscrew
  pair_of_scissors:
    label: Pair of scissors
    target: un paio di forbici
    english: a pair of scissors
  needle_and_thread:
    label: Needle and thread
    target: ago e filo
    english: a needle and thread
  pen:
    label: Pen
    target: una penna
    english: a pen
  padlock:
    label: Padlock
    target: un lucchetto
    english: a padlock
  helmet:
    label: Helmet
    target: un casco
    english: a helmet
  tweezers:
    label: Tweezers
    target: delle pinzette
    english: some tweezers
  jump_leads:
    label: Jump leads
    target: dei cavi per la batteria
    english: some jump leads
