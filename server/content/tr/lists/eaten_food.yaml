label: Food
picker: choice
default: mussel
wordCategories: [food]
items:
  strawberry:
    target: çilek
    english: strawberries
  melon:
    target: kavun
    english: melon
  watermelon:
    target: karpuz
    english: watermelon
  lettuce:
    target: marul
    english: lettuce
  mushroom:
    target: mantar
    english: mushrooms
  bean:
    target: fasulye
    english: beans
  peanuts:
    target: yer fıstığı
    english: peanuts
  rice:
    target: pirinç
    english: rice
  meat:
    target: et
    english: meat
  beef:
    target: dana eti
    english: beef
  lamb:
    target: kuzu eti
    english: lamb
  chicken:
    target: tavuk
    english: chicken
  offal:
    target: sakatat
    english: offal
  fish:
    target: balık
    english: fish
  salmon:
    target: somon
    english: salmon
  tuna:
    target: ton balığı
    english: tuna
  anchovy:
    target: hamsi
    english: anchovies
  prawn:
    target: karides
    english: prawns
  crab:
    target: yengeç
    english: crab
  mussel:
    target: midye
    english: mussels
  oyster:
    target: istiridye
    english: oysters
  squid:
    target: kalamar
    english: squid
  octopus:
    target: ahtapot
    english: octopus
  cheese:
    target: peynir
    english: cheese
  yoghurt:
    target: yoğurt
    english: yoghurt
  egg:
    target: yumurta
    english: eggs
  mayonnaise:
    target: mayonez
    english: mayonnaise
  fruit:
    label: Fruit
    target: meyve
    english: fruit
  vegetables:
    label: Vegetables
    target: sebze
    english: vegetables
  ice_cream:
    label: Ice cream
    target: dondurma
    english: ice cream
  pasta:
    label: Pasta
    target: makarna
    english: pasta
