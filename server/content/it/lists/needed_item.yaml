label: Item
picker: choice
default: umbrella
wordCategories: [belongings, toiletries, clothes]
items:
  umbrella:
    label: Umbrella
    target: un ombrello
    english: an umbrella
  plug_adapter:
    label: Plug adapter
    target: un adattatore
    english: a plug adapter
  charger:
    label: Charger
    target: un caricatore
    english: a charger
  power_bank:
    label: Power bank
    target: una batteria portatile
    english: a power bank
  batteries:
    label: Batteries
    target: delle pile
    english: some batteries
  suitcase:
    label: Suitcase
    target: una valigia
    english: a suitcase
  rucksack:
    label: Rucksack
    target: uno zaino
    english: a rucksack
  sunglasses:
    label: Sunglasses
    target: degli occhiali da sole
    english: some sunglasses
  reading_glasses:
    label: Reading glasses
    target: degli occhiali da lettura
    english: some reading glasses
  headphones:
    label: Headphones
    target: delle cuffie
    english: some headphones
  hat:
    label: Hat
    target: un cappello
    english: a hat
  swimsuit:
    label: Swimsuit
    target: un costume da bagno
    english: a swimsuit
  raincoat:
    label: Raincoat
    target: un impermeabile
    english: a raincoat
  sun_cream:
    label: Sun cream
    target: della crema solare
    english: some sun cream
  nappies:
    label: Nappies
    target: dei pannolini
    english: some nappies
  stamps:
    label: Stamps
    target: dei francobolli
    english: some stamps
  postcards:
    label: Postcards
    target: delle cartoline
    english: some postcards
  cigarettes:
    label: Cigarettes
    target: delle sigarette
    english: some cigarettes
  lighter:
    label: Lighter
    target: un accendino
    english: a lighter
  padlock:
    label: Padlock
    target: un lucchetto
    english: a padlock
  pushchair:
    label: Pushchair
    target: un passeggino
    english: a pushchair
  walking_stick:
    label: Walking stick
    target: un bastone
    english: a walking stick
