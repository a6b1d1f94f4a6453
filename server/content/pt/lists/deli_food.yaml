label: Food
picker: choice
default: ham
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  ham:
    label: Cooked ham
    target: fiambre
    english: cooked ham
  cured_ham:
    label: Cured ham
    target: presunto
    english: cured ham
  chourico:
    label: Chouriço
    target: chouriço
    english: chouriço
  cured_pork_loin_sausage:
    label: Cured pork loin sausage
    target: paio
    english: cured pork loin sausage
  mortadella:
    label: Mortadella
    target: mortadela
    english: mortadella
  turkey_breast:
    label: Turkey breast
    target: peito de peru
    english: turkey breast
  cheese:
    label: Cheese
    target: queijo
    english: cheese
  edam_style_cheese:
    label: Edam-style cheese
    target: queijo flamengo
    english: Edam-style cheese
  azores_cheese:
    label: Azores cheese
    target: queijo da ilha
    english: Azores cheese
  olive:
    label: Olives
    target: azeitonas
    english: olives
  mince:
    label: Mince
    target: carne picada
    english: mince
