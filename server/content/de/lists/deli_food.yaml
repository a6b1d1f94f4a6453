label: Food
picker: choice
default: ham
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  ham:
    label: Ham
    target: Schinken
    english: ham
  bacon:
    label: Bacon
    target: Speck
    english: bacon
  cheese:
    label: Cheese
    target: Käse
    english: cheese
  olive:
    label: Olives
    target: Oliven
    english: olives
  salmon:
    label: Salmon
    target: Lachs
    english: salmon
  prawn:
    label: Prawns
    target: Garnelen
    english: prawns
  beef:
    label: Beef
    target: Rindfleisch
    english: beef
  pork:
    label: Pork
    target: Schweinefleisch
    english: pork
  chicken:
    label: Chicken
    target: Hühnerfleisch
    english: chicken
  cooked_ham:
    target: gekochten Schinken
    english: cooked ham
  salami:
    target: Salami
    english: salami
  mountain_cheese:
    target: Bergkäse
    english: mountain cheese
  potato_salad:
    target: Kartoffelsalat
    english: potato salad
  mince:
    target: Hackfleisch
    english: mince
