label: Food
picker: choice
default: tomato
wordCategories: [food]
items:
  tomato:
    label: Tomatoes
    target: domates
    english: tomatoes
  apple:
    label: Apples
    target: elma
    english: apples
  pear:
    label: Pears
    target: armut
    english: pears
  peach:
    label: Peaches
    target: şeftali
    english: peaches
  apricot:
    label: Apricots
    target: kayısı
    english: apricots
  cherry:
    label: Cherries
    target: kiraz
    english: cherries
  plum:
    label: Plums
    target: erik
    english: plums
  strawberry:
    label: Strawberries
    target: çilek
    english: strawberries
  grape:
    label: Grapes
    target: üzüm
    english: grapes
  orange:
    label: Oranges
    target: portakal
    english: oranges
  banana:
    label: Bananas
    target: muz
    english: bananas
  fig:
    label: Figs
    target: incir
    english: figs
  raisin:
    label: Raisins
    target: kuru üzüm
    english: raisins
  potato:
    label: Potatoes
    target: patates
    english: potatoes
  carrot:
    label: Carrots
    target: havuç
    english: carrots
  onion:
    label: Onion
    target: soğan
    english: onions
  sweet_pepper:
    label: Sweet peppers
    target: tatlı biber
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: patlıcan
    english: aubergines
  courgette:
    label: Courgette
    target: kabak
    english: courgettes
  cucumber:
    label: Cucumber
    target: salatalık
    english: cucumbers
  spinach:
    label: Spinach
    target: ıspanak
    english: spinach
  mushroom:
    label: Mushrooms
    target: mantar
    english: mushrooms
  olive:
    label: Olives
    target: zeytin
    english: olives
  almond:
    label: Almonds
    target: badem
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: fındık
    english: hazelnuts
  walnut:
    label: Walnuts
    target: ceviz
    english: walnuts
  pistachio:
    label: Pistachios
    target: Antep fıstığı
    english: pistachios
  chestnut:
    label: Chestnuts
    target: kestane
    english: chestnuts
  cheese:
    label: Cheese
    target: peynir
    english: cheese
  anchovy:
    label: Anchovies
    target: hamsi
    english: anchovies
  prawn:
    label: Prawns
    target: karides
    english: prawns
