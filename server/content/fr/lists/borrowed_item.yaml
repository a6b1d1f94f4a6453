label: Item
picker: choice
default: kettle
wordCategories: [home, belongings]
items:
  blanket:
    label: Blanket
    target: une couverture
    pronunciation: ewn koo-vehr-tewr
    english: a blanket
  charger:
    label: Charger
    target: un chargeur
    pronunciation: an shahr-zhuhr
    english: a charger
  corkscrew:
    label: Corkscrew
    target: un tire-bouchon
    pronunciation: an teer boo-shohn
    english: a corkscrew
  fan:
    label: Fan
    target: un ventilateur
    pronunciation: an vahn-tee-lah-tuhr
    english: a fan
  hairdryer:
    label: Hairdryer
    target: un sèche-cheveux
    pronunciation: an sehsh shuh-vuh
    english: a hairdryer
  iron:
    label: Iron
    target: un fer à repasser
    pronunciation: an fehr ah ruh-pah-say
    english: an iron
  kettle:
    label: Kettle
    target: une bouilloire
    pronunciation: ewn booy-wahr
    english: a kettle
  pillow:
    label: Pillow
    target: un oreiller
    pronunciation: an noh-ray-yay
    english: a pillow
  plug_adapter:
    label: Plug adapter
    target: un adaptateur de prise
    pronunciation: an nah-dahp-tah-tuhr duh preez
    english: a plug adapter
  towel:
    label: Towel
    target: une serviette
    pronunciation: ewn sehr-vyeht
    english: a towel
  umbrella:
    label: Umbrella
    target: un parapluie
    pronunciation: an pah-rah-plwee
    english: an umbrella
  pen:
    label: Pen
    target: un stylo
    pronunciation: an stee-loh
    english: a pen
  padlock:
    label: Padlock
    target: un cadenas
    pronunciation: an kahd-nah
    english: a padlock
  jump_leads:
    label: Jump leads
    target: des câbles de démarrage
    pronunciation: day kahbl duh day-mah-rahzh
    english: some jump leads
