label: Food
picker: choice
default: ham
wordCategories: [food]
items:
  chicken:
    label: Chicken
    target: de poulet
    pronunciation: duh poo-leh
    english: chicken
  comte:
    label: Comté
    target: de comté
    pronunciation: duh kohn-tay
    english: Comté
  cured_ham:
    label: Cured ham
    target: de jambon cru
    pronunciation: duh zhahn-bohn krew
    english: cured ham
  saucisson:
    label: Cured sausage
    target: de saucisson
    pronunciation: duh soh-see-sohn
    english: cured sausage
  grated_carrot:
    label: Grated carrot salad
    target: de carottes râpées
    pronunciation: duh kah-rot rah-pay
    english: grated carrot salad
  gruyere:
    label: Gruyère
    target: de gruyère
    pronunciation: duh grwee-yehr
    english: Gruyère
  ham:
    label: Ham
    target: de jambon
    pronunciation: duh zhahn-bohn
    english: ham
  minced_beef:
    label: Minced beef
    target: de bœuf haché
    pronunciation: duh buhf ah-shay
    english: minced beef
  olive:
    label: Olives
    target: d’olives
    pronunciation: doh-leev
    english: olives
  prawn:
    label: Prawns
    target: de crevettes
    pronunciation: duh kruh-veht
    english: prawns
  pate:
    label: Pâté
    target: de pâté
    pronunciation: duh pah-tay
    english: pâté
  rillettes:
    label: Rillettes
    target: de rillettes
    pronunciation: duh ree-yeht
    english: rillettes
  salmon:
    label: Salmon
    target: de saumon
    pronunciation: duh soh-mohn
    english: salmon
  cheese:
    label: This cheese
    target: de ce fromage
    pronunciation: duh suh froh-mahzh
    english: this cheese
  salad:
    label: This salad
    target: de cette salade
    pronunciation: duh seht sah-lahd
    english: this salad
