label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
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
  phone:
    label: Phone
    target: το κινητό μου
    english: my phone
  laptop:
    label: Laptop
    target: το λάπτοπ μου
    english: my laptop
  camera:
    label: Camera
    target: τη φωτογραφική μου μηχανή
    english: my camera
  suitcase:
    label: Suitcase
    target: τη βαλίτσα μου
    english: my suitcase
  rucksack:
    label: Rucksack
    target: το σακίδιό μου
    english: my rucksack
  shoes:
    label: Shoes
    target: τα παπούτσια μου
    english: my shoes
  pushchair:
    label: Pushchair
    target: το παιδικό μου καρότσι
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: το αναπηρικό μου αμαξίδιο
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: το ακουστικό βαρηκοΐας μου
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: το ποδήλατό μου
    english: my bicycle
  skis:
    label: Skis
    target: τα σκι μου
    english: my skis
  tent:
    label: Tent
    target: τη σκηνή μου
    english: my tent
