label: Produce
picker: choice
default: tomato
wordCategories: [food]
items:
  tomato:
    label: Tomatoes
    target: rajčat
    english: of tomatoes
  apple:
    label: Apples
    target: jablek
    english: of apples
  pear:
    label: Pears
    target: hrušek
    english: of pears
  peach:
    label: Peaches
    target: broskví
    english: of peaches
  apricot:
    label: Apricots
    target: meruněk
    english: of apricots
  cherry:
    label: Cherries
    target: třešní
    english: of cherries
  plum:
    label: Plums
    target: švestek
    english: of plums
  strawberry:
    label: Strawberries
    target: jahod
    english: of strawberries
  raspberry:
    label: Raspberries
    target: malin
    english: of raspberries
  grape:
    label: Grapes
    target: hroznů
    english: of grapes
  orange:
    label: Oranges
    target: pomerančů
    english: of oranges
  banana:
    label: Bananas
    target: banánů
    english: of bananas
  potato:
    label: Potatoes
    target: brambor
    english: of potatoes
  carrot:
    label: Carrots
    target: mrkve
    english: of carrots
  onion:
    label: Onions
    target: cibule
    english: of onions
  sweet_pepper:
    label: Sweet peppers
    target: paprik
    english: of sweet peppers
  cucumber:
    label: Cucumbers
    target: okurek
    english: of cucumbers
  mushroom:
    label: Mushrooms
    target: hub
    english: of mushrooms
  asparagus:
    label: Asparagus
    target: chřestu
    english: of asparagus
  walnut:
    label: Walnuts
    target: vlašských ořechů
    english: of walnuts
  bilberry:
    label: Bilberries
    target: borůvek
    english: of bilberries
