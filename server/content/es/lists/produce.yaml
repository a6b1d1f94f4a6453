label: Food
picker: choice
default: tomato
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  tomato:
    label: Tomatoes
    target: tomates
    english: tomatoes
  apple:
    label: Apples
    target: manzanas
    english: apples
  pear:
    label: Pears
    target: peras
    english: pears
  peach:
    label: Peaches
    target: melocotones
    english: peaches
  apricot:
    label: Apricots
    target: albaricoques
    english: apricots
  cherry:
    label: Cherries
    target: cerezas
    english: cherries
  plum:
    label: Plums
    target: ciruelas
    english: plums
  strawberry:
    label: Strawberries
    target: fresas
    english: strawberries
  grape:
    label: Grapes
    target: uvas
    english: grapes
  orange:
    label: Oranges
    target: naranjas
    english: oranges
  banana:
    label: Bananas
    target: plátanos
    english: bananas
  fig:
    label: Figs
    target: higos
    english: figs
  potato:
    label: Potatoes
    target: patatas
    english: potatoes
  carrot:
    label: Carrots
    target: zanahorias
    english: carrots
  sweet_pepper:
    label: Sweet peppers
    target: pimientos
    english: sweet peppers
  spinach:
    label: Spinach
    target: espinacas
    english: spinach
  asparagus:
    label: Asparagus
    target: espárragos
    english: asparagus
  mushroom:
    label: Mushrooms
    target: champiñones
    english: mushrooms
  olive:
    label: Olives
    target: aceitunas
    english: olives
  almond:
    label: Almonds
    target: almendras
    english: almonds
  walnut:
    label: Walnuts
    target: nueces
    english: walnuts
  prawn:
    label: Prawns
    target: gambas
    english: prawns
  mussel:
    label: Mussels
    target: mejillones
    english: mussels
  clam:
    label: Clams
    target: almejas
    english: clams
  squid:
    label: Squid
    target: calamares
    english: squid
  tuna:
    label: Tuna
    target: atún
    english: tuna
  cod:
    label: Cod
    target: bacalao
    english: cod
  cheese:
    label: Cheese
    target: queso
    english: cheese
  ham:
    label: Ham
    target: jamón
    english: ham
