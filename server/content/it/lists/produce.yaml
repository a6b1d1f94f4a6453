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
    target: pomodori
    english: tomatoes
  apple:
    label: Apples
    target: mele
    english: apples
  pear:
    label: Pears
    target: pere
    english: pears
  peach:
    label: Peaches
    target: pesche
    english: peaches
  apricot:
    label: Apricots
    target: albicocche
    english: apricots
  cherry:
    label: Cherries
    target: ciliegie
    english: cherries
  plum:
    label: Plums
    target: prugne
    english: plums
  strawberry:
    label: Strawberries
    target: fragole
    english: strawberries
  grape:
    label: Grapes
    target: uva
    english: grapes
  orange:
    label: Oranges
    target: arance
    english: oranges
  lemon:
    label: Lemons
    target: limoni
    english: lemons
  banana:
    label: Bananas
    target: banane
    english: bananas
  fig:
    label: Figs
    target: fichi
    english: figs
  potato:
    label: Potatoes
    target: patate
    english: potatoes
  carrot:
    label: Carrots
    target: carote
    english: carrots
  onion:
    label: Onions
    target: cipolle
    english: onions
  sweet_pepper:
    label: Sweet peppers
    target: peperoni
    english: sweet peppers
  aubergine:
    label: Aubergines
    target: melanzane
    english: aubergines
  courgette:
    label: Courgettes
    target: zucchine
    english: courgettes
  spinach:
    label: Spinach
    target: spinaci
    english: spinach
  mushroom:
    label: Mushrooms
    target: funghi
    english: mushrooms
  olive:
    label: Olives
    target: olive
    english: olives
  almond:
    label: Almonds
    target: mandorle
    english: almonds
  walnut:
    label: Walnuts
    target: noci
    english: walnuts
  prawn:
    label: Prawns
    target: gamberi
    english: prawns
  mussel:
    label: Mussels
    target: cozze
    english: mussels
  clam:
    label: Clams
    target: vongole
    english: clams
  these:
    label: These
    target: questi
    english: these
