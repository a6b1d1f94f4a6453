label: Item
picker: choice
default: plug_adapter
wordCategories: [home, belongings]
items:
  thermometer:
    label: Thermometer
    target: um termómetro
    english: a thermometer
  charger:
    label: Charger
    target: um carregador
    english: a charger
  umbrella:
    label: Umbrella
    target: um guarda-chuva
    english: an umbrella
  fan:
    label: Fan
    target: uma ventoinha
    english: a fan
  kettle:
    label: Kettle
    target: uma chaleira
    english: a kettle
  iron:
    label: Iron
    target: um ferro de engomar
    english: an iron
  hairdryer:
    label: Hairdryer
    target: um secador de cabelo
    english: a hairdryer
  towel:
    label: Towel
    target: uma toalha
    english: a towel
  pillow:
    label: Pillow
    target: uma almofada
    english: a pillow
  blanket:
    label: Blanket
    target: um cobertor
    english: a blanket
  plug_adapter:
    label: Adaptor
    target: um adaptador
    english: an adaptor
  corkscrew:
    label: Corkscrew
    target: um saca-rolhas
    english: a corkscrew
  scissors:
    label: Pair of scissors
    target: uma tesoura
    english: a pair of scissors
  pen:
    label: Pen
    target: uma caneta
    english: a pen
  padlock:
    label: Padlock
    target: um cadeado
    english: a padlock
  crutches:
    label: Crutches
    target: umas canadianas
    english: some crutches
  jump_leads:
    label: Jump leads
    target: uns cabos de bateria
    english: some jump leads
  helmet:
    label: Helmet
    target: um capacete
    english: a helmet
