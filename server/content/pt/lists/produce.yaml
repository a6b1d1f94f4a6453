label: Food
picker: choice
default: tomato
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  cherry:
    label: Cherries
    target: cerejas
    english: cherries
  plum:
    label: Plums
    target: ameixas
    english: plums
  strawberry:
    label: Strawberries
    target: morangos
    english: strawberries
  raspberry:
    label: Raspberries
    target: framboesas
    english: raspberries
  grape:
    label: Grapes
    target: uvas
    english: grapes
  fig:
    label: Figs
    target: figos
    english: figs
  tomato:
    label: Tomatoes
    target: tomate
    english: tomatoes
  sweet_pepper:
    label: Sweet peppers
    target: pimentos
    english: sweet peppers
  spinach:
    label: Spinach
    target: espinafres
    english: spinach
  broccoli:
    label: Broccoli
    target: brócolos
    english: broccoli
  mushroom:
    label: Mushrooms
    target: cogumelos
    english: mushrooms
  olive:
    label: Olives
    target: azeitonas
    english: olives
  broad_bean:
    label: Broad beans
    target: favas
    english: broad beans
  pea:
    label: Peas
    target: ervilhas
    english: peas
  almond:
    label: Almonds
    target: amêndoas
    english: almonds
  walnut:
    label: Walnuts
    target: nozes
    english: walnuts
  chestnut:
    label: Chestnuts
    target: castanhas
    english: chestnuts
  prawn:
    label: Prawns
    target: camarão
    english: prawns
  clam:
    label: Clams
    target: amêijoas
    english: clams
  cheese:
    label: Cheese
    target: queijo
    english: cheese
  apple:
    label: Apples
    target: maçãs
    english: apples
  pear:
    label: Pears
    target: peras
    english: pears
  peach:
    label: Peaches
    target: pêssegos
    english: peaches
  orange:
    label: Oranges
    target: laranjas
    english: oranges
  banana:
    label: Bananas
    target: bananas
    english: bananas
  potato:
    label: Potatoes
    target: batatas
    english: potatoes
  carrot:
    label: Carrots
    target: cenouras
    english: carrots
  onion:
    label: Onions
    target: cebolas
    english: onions
  sardine:
    label: Sardines
    target: sardinhas
    english: sardines
