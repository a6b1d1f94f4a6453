label: Item
picker: choice
default: bag
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: pas
    english: my passport
  identity_card:
    label: Identity card
    target: občanský průkaz
    english: my identity card
  driving_licence:
    label: Driving licence
    target: řidičský průkaz
    english: my driving licence
  wallet:
    label: Wallet
    target: peněženku
    english: my wallet
  bank_card:
    label: Bank card
    target: platební kartu
    english: my bank card
  cash:
    label: Cash
    target: hotovost
    english: my cash
  phone:
    label: Phone
    target: telefon
    english: my phone
  charger:
    label: Charger
    target: nabíječku
    english: my charger
  power_bank:
    label: Power bank
    target: powerbanku
    english: my power bank
  plug_adapter:
    label: Plug adapter
    target: adaptér do zásuvky
    english: my plug adapter
  laptop:
    label: Laptop
    target: notebook
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: tablet
    english: my tablet computer
  camera:
    label: Camera
    target: fotoaparát
    english: my camera
  headphones:
    label: Headphones
    target: sluchátka
    english: my headphones
  handbag:
    label: Handbag
    target: kabelku
    english: my handbag
  rucksack:
    label: Rucksack
    target: batoh
    english: my rucksack
  suitcase:
    label: Suitcase
    target: kufr
    english: my suitcase
  keys:
    label: Keys
    target: klíče
    english: my keys
  ticket:
    label: Ticket
    target: jízdenku
    english: my ticket
  glasses:
    label: Glasses
    target: brýle
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: sluneční brýle
    english: my sunglasses
  watch:
    label: Watch
    target: hodinky
    english: my watch
  ring:
    label: Ring
    target: prsten
    english: my ring
  umbrella:
    label: Umbrella
    target: deštník
    english: my umbrella
  pushchair:
    label: Pushchair
    target: kočárek
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: invalidní vozík
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: hůl
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: naslouchátko
    english: my hearing aid
  bag:
    label: Bag
    target: tašku
    english: my bag
  car_key:
    label: Car key
    target: klíč od auta
    english: my car key
  water_bottle:
    label: Water bottle
    target: láhev na vodu
    english: my water bottle
  crutches:
    label: Crutches
    target: berle
    english: my crutches
  skis:
    label: Skis
    target: lyže
    english: my skis
  soft_toy:
    label: Soft toy
    target: plyšáka
    english: my soft toy
