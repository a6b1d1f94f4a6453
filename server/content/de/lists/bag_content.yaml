label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: mein Reisepass
    english: my passport
  identity_card:
    label: Identity card
    target: mein Personalausweis
    english: my identity card
  driving_licence:
    label: Driving licence
    target: mein Führerschein
    english: my driving licence
  wallet:
    label: Wallet
    target: mein Geldbeutel
    english: my wallet
  laptop:
    label: Laptop
    target: mein Laptop
    english: my laptop
  ring:
    label: Ring
    target: mein Ring
    english: my ring
  cash:
    label: Cash
    target: mein Bargeld
    english: my cash
  phone:
    label: Phone
    target: mein Handy
    english: my phone
  charger:
    label: Charger
    target: mein Ladegerät
    english: my charger
  tablet_computer:
    label: Tablet computer
    target: mein Tablet
    english: my tablet computer
  ticket:
    label: Ticket
    target: mein Ticket
    english: my ticket
  hearing_aid:
    label: Hearing aid
    target: mein Hörgerät
    english: my hearing aid
  bank_card:
    label: Bank card
    target: meine Bankkarte
    english: my bank card
  camera:
    label: Camera
    target: meine Kamera
    english: my camera
  watch:
    label: Watch
    target: meine Armbanduhr
    english: my watch
  car_key:
    label: Car key
    target: mein Autoschlüssel
    english: my car key
