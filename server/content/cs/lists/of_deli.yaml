label: Product
picker: choice
default: ham
wordCategories: [food]
items:
  ham:
    label: Ham
    target: šunky
    english: of ham
  cheese:
    label: Cheese
    target: sýra
    english: of cheese
  bacon:
    label: Bacon
    target: slaniny
    english: of bacon
  olive:
    label: Olives
    target: oliv
    english: of olives
  salami:
    label: Salami
    target: salámu
    english: of salami
  smoked_cheese:
    label: Smoked cheese
    target: uzeného sýra
    english: of smoked cheese
  potato_salad:
    label: Potato salad
    target: bramborového salátu
    english: of potato salad
  pate:
    label: Pâté
    target: paštiky
    english: of pâté
  brawn:
    label: Brawn
    target: tlačenky
    english: of brawn
  mince:
    label: Mince
    target: mletého masa
    english: of mince
  chicken:
    label: Chicken
    target: kuřecího masa
    english: of chicken
  salmon:
    label: Salmon
    target: lososa
    english: of salmon
