label: Food
picker: choice
default: cooked_ham
typed:
  target: '{text}'
  english: '{text}'
items:
  cooked_ham:
    target: jamón cocido
    english: cooked ham
  serrano_ham:
    target: jamón serrano
    english: serrano ham
  iberian_ham:
    target: jamón ibérico
    english: Iberian ham
  chorizo:
    target: chorizo
    english: chorizo
  salchichon:
    target: salchichón
    english: salami
  cured_loin:
    target: lomo embuchado
    english: cured pork loin
  turkey:
    target: pechuga de pavo
    english: turkey breast
  manchego:
    target: queso manchego
    english: Manchego cheese
  goat_cheese:
    target: queso de cabra
    english: goat’s cheese
  fresh_cheese:
    target: queso fresco
    english: fresh cheese
  olives:
    target: aceitunas
    english: olives
  mince:
    target: carne picada
    english: mince
