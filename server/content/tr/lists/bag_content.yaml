label: Item
picker: choice
default: wallet
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: pasaportum
    english: my passport
  identity_card:
    label: Identity card
    target: kimliğim
    english: my identity card
  driving_licence:
    label: Driving licence
    target: ehliyetim
    english: my driving licence
  wallet:
    label: Wallet
    target: cüzdanım
    english: my wallet
  bank_card:
    label: Bank card
    target: banka kartım
    english: my bank card
  cash:
    label: Cash
    target: param
    english: my cash
  phone:
    label: Phone
    target: telefonum
    english: my phone
  charger:
    label: Charger
    target: şarj aletim
    english: my charger
  laptop:
    label: Laptop
    target: dizüstü bilgisayarım
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: tabletim
    english: my tablet computer
  camera:
    label: Camera
    target: fotoğraf makinem
    english: my camera
  headphones:
    label: Headphones
    target: kulaklığım
    english: my headphones
  keys:
    label: Keys
    target: anahtarlarım
    english: my keys
  ticket:
    label: Ticket
    target: biletim
    english: my ticket
  glasses:
    label: Glasses
    target: gözlüğüm
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: güneş gözlüğüm
    english: my sunglasses
  watch:
    label: Watch
    target: saatim
    english: my watch
  ring:
    label: Ring
    target: yüzüğüm
    english: my ring
  umbrella:
    label: Umbrella
    target: şemsiyem
    english: my umbrella
  jacket:
    label: Jacket
    target: ceketim
    english: my jacket
  medicines:
    label: Medicines
    target: ilaçlarım
    english: my medicines
  hearing_aid:
    label: Hearing aid
    target: işitme cihazım
    english: my hearing aid
  car_key:
    label: Car key
    target: araba anahtarım
    english: my car key
  soft_toy:
    label: Soft toy
    target: peluş oyuncağım
    english: my soft toy
