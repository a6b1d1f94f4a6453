label: Food
picker: choice
default: tomato
wordCategories: [food]
items:
  apple:
    label: Apples
    target: appels
    english: apples
  pear:
    label: Pears
    target: peren
    english: pears
  peach:
    label: Peaches
    target: perziken
    english: peaches
  apricot:
    label: Apricots
    target: abrikozen
    english: apricots
  cherry:
    label: Cherries
    target: kersen
    english: cherries
  plum:
    label: Plums
    target: pruimen
    english: plums
  strawberry:
    label: Strawberries
    target: aardbeien
    english: strawberries
  raspberry:
    label: Raspberries
    target: frambozen
    english: raspberries
  grape:
    label: Grapes
    target: druiven
    english: grapes
  orange:
    label: Oranges
    target: sinaasappels
    english: oranges
  banana:
    label: Bananas
    target: bananen
    english: bananas
  fig:
    label: Figs
    target: vijgen
    english: figs
  tomato:
    label: Tomatoes
    target: tomaten
    english: tomatoes
  potato:
    label: Potatoes
    target: aardappelen
    english: potatoes
  carrot:
    label: Carrots
    target: wortels
    english: carrots
  leek:
    label: Leeks
    target: prei
    english: leeks
  spinach:
    label: Spinach
    target: spinazie
    english: spinach
  asparagus:
    label: Asparagus
    target: asperges
    english: asparagus
  mushroom:
    label: Mushrooms
    target: paddenstoelen
    english: mushrooms
  olive:
    label: Olives
    target: olijven
    english: olives
  bean:
    label: Beans
    target: bonen
    english: beans
  walnut:
    label: Walnuts
    target: walnoten
    english: walnuts
  almond:
    label: Almonds
    target: amandelen
    english: almonds
  cheese:
    label: Cheese
    target: kaas
    english: cheese
  prawn:
    label: Prawns
    target: garnalen
    english: prawns
  mussel:
    label: Mussels
    target: mosselen
    english: mussels
  salmon:
    label: Salmon
    target: zalm
    english: salmon
  cod:
    label: Cod
    target: kabeljauw
    english: cod
