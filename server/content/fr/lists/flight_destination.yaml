label: Destination
picker: choice
default: london
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  london:
    target: Londres
    pronunciation: lohndr
    english: London
  edinburgh:
    target: Édimbourg
    pronunciation: ay-dan-boor
    english: Edinburgh
  manchester:
    target: Manchester
    pronunciation: mahn-shehs-tehr
    english: Manchester
  dublin:
    target: Dublin
    pronunciation: dew-blan
    english: Dublin
  new_york:
    target: New York
    pronunciation: nyoo york
    english: New York
  toronto:
    target: Toronto
    pronunciation: toh-rohn-toh
    english: Toronto
  sydney:
    target: Sydney
    pronunciation: seed-neh
    english: Sydney
