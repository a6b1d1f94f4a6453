label: Food
picker: choice
default: cured_ham
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  cured_ham:
    label: Cured ham
    target: prosciutto crudo
    english: cured ham
  ham:
    label: Cooked ham
    target: prosciutto cotto
    english: cooked ham
  salami:
    label: Salami
    target: salame
    english: salami
  mortadella:
    label: Mortadella
    target: mortadella
    english: mortadella
  bresaola:
    label: Bresaola
    target: bresaola
    english: bresaola
  bacon:
    label: Pancetta
    target: pancetta
    english: pancetta
  roast_turkey:
    label: Roast turkey
    target: tacchino arrosto
    english: roast turkey
  parmesan:
    label: Parmesan
    target: parmigiano
    english: Parmesan
  pecorino:
    label: Pecorino
    target: pecorino
    english: pecorino
  gorgonzola:
    label: Gorgonzola
    target: gorgonzola
    english: Gorgonzola
  mozzarella:
    label: Mozzarella
    target: mozzarella
    english: mozzarella
  ricotta:
    label: Ricotta
    target: ricotta
    english: ricotta
  cheese:
    label: This cheese
    target: questo formaggio
    english: this cheese
  olive:
    label: Olives
    target: olive
    english: olives
  pesto:
    label: Pesto
    target: pesto
    english: pesto
  minced_meat:
    label: Minced meat
    target: carne macinata
    english: minced meat
