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
  water_bottle:
    label: Water bottle
    target: una borraccia
    english: a water bottle
  pen:
    label: Pen
    target: una penna
    english: a pen
  crutches:
    label: Crutches
    target: delle stampelle
    english: crutches
  tent:
    label: Tent
    target: una tenda da campeggio
    english: a tent
  gas_canister:
    label: Gas canister
    target: una bomboletta di gas
    english: a gas canister
  soft_toy:
    label: Soft toy
    target: un peluche
    english: a soft toy
  helmet:
    label: Helmet
    target: un casco
    english: a helmet
  ski_boots:
    label: Ski boots
    target: degli scarponi da sci
    english: ski boots
  contact_lenses:
    label: Contact lenses
    target: delle lenti a contatto
    english: contact lenses
  after_sun:
    label: After-sun lotion
    target: un doposole
    english: after-sun lotion
  baby_bottle:
    label: Baby’s bottle
    target: un biberon
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: del detersivo per il bucato
    english: laundry detergent
