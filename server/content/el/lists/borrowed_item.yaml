label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings, toiletries]
items:
  hairdryer:
    label: Hairdryer
    target: πιστολάκι
    english: a hairdryer
  iron:
    label: Iron
    target: σίδερο
    english: an iron
  kettle:
    label: Kettle
    target: βραστήρα
    english: a kettle
  fan:
    label: Fan
    target: ανεμιστήρα
    english: a fan
  towel:
    label: Towel
    target: πετσέτα
    english: a towel
  pillow:
    label: Pillow
    target: μαξιλάρι
    english: a pillow
  blanket:
    label: Blanket
    target: κουβέρτα
    english: a blanket
  umbrella:
    label: Umbrella
    target: ομπρέλα
    english: an umbrella
  charger:
    label: Charger
    target: φορτιστή
    english: a charger
  plug_adapter:
    label: Plug adapter
    target: αντάπτορα πρίζας
    english: a plug adapter
  thermometer:
    label: Thermometer
    target: θερμόμετρο
    english: a thermometer
  tweezers:
    label: Tweezers
    target: τσιμπιδάκι
    english: tweezers
  helmet:
    label: Helmet
    target: κράνος
    english: a helmet
  pen:
    label: Pen
    target: στυλό
    english: a pen
  crutches:
    label: Crutches
    target: πατερίτσες
    english: crutches
  padlock:
    label: Padlock
    target: λουκέτο
    english: a padlock
  jump_leads:
    label: Jump leads
    target: καλώδια μπαταρίας
    english: jump leads
  corkscrew:
    label: Corkscrew
    target: τιρμπουσόν
    english: a corkscrew
