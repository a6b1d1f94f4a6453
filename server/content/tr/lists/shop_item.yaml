label: Item
picker: choice
default: umbrella
wordCategories: [belongings, clothes, toiletries, home]
items:
  umbrella:
    label: Umbrella
    target: şemsiye
    english: an umbrella
  charger:
    label: Charger
    target: şarj aleti
    english: a charger
  power_bank:
    label: Power bank
    target: taşınabilir şarj cihazı
    english: a power bank
  plug_adapter:
    label: Plug adapter
    target: priz adaptörü
    english: a plug adapter
  headphones:
    label: Headphones
    target: kulaklık
    english: headphones
  suitcase:
    label: Suitcase
    target: bavul
    english: a suitcase
  rucksack:
    label: Rucksack
    target: sırt çantası
    english: a rucksack
  sunglasses:
    label: Sunglasses
    target: güneş gözlüğü
    english: sunglasses
  hat:
    label: Hat
    target: şapka
    english: a hat
  swimsuit:
    label: Swimsuit
    target: mayo
    english: a swimsuit
  raincoat:
    label: Raincoat
    target: yağmurluk
    english: a raincoat
  sandals:
    label: Sandals
    target: sandalet
    english: sandals
  towel:
    label: Towel
    target: havlu
    english: a towel
  sun_cream:
    label: Sun cream
    target: güneş kremi
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: sinek kovucu
    english: insect repellent
  nappies:
    label: Nappies
    target: bebek bezi
    english: nappies
  baby_formula:
    label: Baby formula
    target: bebek maması
    english: baby formula
  walking_stick:
    label: Walking stick
    target: baston
    english: a walking stick
  after_sun:
    label: After-sun lotion
    target: güneş sonrası losyonu
    english: after-sun lotion
  baby_bottle:
    label: Baby’s bottle
    target: biberon
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: çamaşır deterjanı
    english: laundry detergent
  contact_lenses:
    label: Contact lenses
    target: kontakt lens
    english: contact lenses
  helmet:
    label: Helmet
    target: kask
    english: a helmet
  water_bottle:
    label: Water bottle
    target: matara
    english: a water bottle
  pen:
    label: Pen
    target: tükenmez kalem
    english: a pen
  crutches:
    label: Crutches
    target: koltuk değneği
    english: crutches
  tent:
    label: Tent
    target: çadır
    english: a tent
  gas_canister:
    label: Gas canister
    target: gaz kartuşu
    english: a gas canister
  padlock:
    label: Padlock
    target: asma kilit
    english: a padlock
  soft_toy:
    label: Soft toy
    target: peluş oyuncak
    english: a soft toy
  jump_leads:
    label: Jump leads
    target: akü takviye kablosu
    english: jump leads
  corkscrew:
    label: Corkscrew
    target: tirbuşon
    english: a corkscrew
