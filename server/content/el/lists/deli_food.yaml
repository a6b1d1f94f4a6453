label: Food
picker: choice
default: feta
items:
  feta:
    label: Feta
    target: φέτα
    english: feta
  graviera_cheese:
    label: Graviera cheese
    target: γραβιέρα
    english: graviera cheese
  kasseri_cheese:
    label: Kasseri cheese
    target: κασέρι
    english: kasseri cheese
  ham:
    label: Ham
    target: ζαμπόν
    english: ham
  turkey:
    label: Turkey
    target: γαλοπούλα
    english: turkey
  salami:
    label: Salami
    target: σαλάμι
    english: salami
  bacon:
    label: Bacon
    target: μπέικον
    english: bacon
  olives:
    label: Olives
    target: ελιές
    english: olives
  tzatziki:
    label: Tzatziki
    target: τζατζίκι
    english: tzatziki
  taramasalata:
    label: Taramasalata
    target: ταραμοσαλάτα
    english: taramasalata
