label: Item
picker: choice
default: wallet
wordCategories: [belongings]
items:
  passport:
    label: Passport
    target: το διαβατήριό μου
    english: my passport
  identity_card:
    label: Identity card
    target: την ταυτότητά μου
    english: my identity card
  driving_licence:
    label: Driving licence
    target: το δίπλωμα οδήγησής μου
    english: my driving licence
  wallet:
    label: Wallet
    target: το πορτοφόλι μου
    english: my wallet
  bank_card:
    label: Bank card
    target: την τραπεζική μου κάρτα
    english: my bank card
  cash:
    label: Cash
    target: τα μετρητά μου
    english: my cash
  phone:
    label: Phone
    target: το κινητό μου
    english: my phone
  charger:
    label: Charger
    target: τον φορτιστή μου
    english: my charger
  power_bank:
    label: Power bank
    target: τη φορητή μου μπαταρία
    english: my power bank
  plug_adapter:
    label: Plug adapter
    target: τον αντάπτορά μου
    english: my plug adapter
  laptop:
    label: Laptop
    target: το λάπτοπ μου
    english: my laptop
  tablet_computer:
    label: Tablet computer
    target: το τάμπλετ μου
    english: my tablet computer
  camera:
    label: Camera
    target: τη φωτογραφική μου μηχανή
    english: my camera
  headphones:
    label: Headphones
    target: τα ακουστικά μου
    english: my headphones
  rucksack:
    label: Rucksack
    target: το σακίδιό μου
    english: my rucksack
  suitcase:
    label: Suitcase
    target: τη βαλίτσα μου
    english: my suitcase
  keys:
    label: Keys
    target: τα κλειδιά μου
    english: my keys
  ticket:
    label: Ticket
    target: το εισιτήριό μου
    english: my ticket
  glasses:
    label: Glasses
    target: τα γυαλιά μου
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: τα γυαλιά ηλίου μου
    english: my sunglasses
  watch:
    label: Watch
    target: το ρολόι μου
    english: my watch
  ring:
    label: Ring
    target: το δαχτυλίδι μου
    english: my ring
  umbrella:
    label: Umbrella
    target: την ομπρέλα μου
    english: my umbrella
  pushchair:
    label: Pushchair
    target: το παιδικό μου καρότσι
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: το αναπηρικό μου αμαξίδιο
    english: my wheelchair
  walking_stick:
    label: Walking stick
    target: το μπαστούνι μου
    english: my walking stick
  hearing_aid:
    label: Hearing aid
    target: το ακουστικό βαρηκοΐας μου
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: το ποδήλατό μου
    english: my bicycle
  bag:
    label: Bag
    target: την τσάντα μου
    english: my bag
  jacket:
    label: Jacket
    target: το μπουφάν μου
    english: my jacket
  medicines:
    label: Medicines
    target: τα φάρμακά μου
    english: my medicines
  car_key:
    label: Car key
    target: το κλειδί του αυτοκινήτου μου
    english: my car key
  water_bottle:
    label: Water bottle
    target: το παγούρι μου
    english: my water bottle
  crutches:
    label: Crutches
    target: τις πατερίτσες μου
    english: my crutches
  skis:
    label: Skis
    target: τα σκι μου
    english: my skis
  tent:
    label: Tent
    target: τη σκηνή μου
    english: my tent
  soft_toy:
    label: Soft toy
    target: το λούτρινο παιχνίδι μου
    english: my soft toy
