label: Food
picker: choice
default: tomato
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    label: Apples
    target: Äpfel
    english: apples
  pear:
    label: Pears
    target: Birnen
    english: pears
  peach:
    label: Peaches
    target: Pfirsiche
    english: peaches
  apricot:
    label: Apricots
    target: Aprikosen
    english: apricots
  cherry:
    label: Cherries
    target: Kirschen
    english: cherries
  plum:
    label: Plums
    target: Pflaumen
    english: plums
  strawberry:
    label: Strawberries
    target: Erdbeeren
    english: strawberries
  raspberry:
    label: Raspberries
    target: Himbeeren
    english: raspberries
  grape:
    label: Grapes
    target: Trauben
    english: grapes
  orange:
    label: Oranges
    target: Orangen
    english: oranges
  banana:
    label: Bananas
    target: Bananen
    english: bananas
  fig:
    label: Figs
    target: Feigen
    english: figs
  tomato:
    label: Tomatoes
    target: Tomaten
    english: tomatoes
  potato:
    label: Potatoes
    target: Kartoffeln
    english: potatoes
  carrot:
    label: Carrots
    target: Karotten
    english: carrots
  onion:
    label: Onion
    target: Zwiebeln
    english: onions
  sweet_pepper:
    label: Sweet peppers
    target: Paprika
    english: sweet peppers
  courgette:
    label: Courgette
    target: Zucchini
    english: courgettes
  spinach:
    label: Spinach
    target: Spinat
    english: spinach
  asparagus:
    label: Asparagus
    target: Spargel
    english: asparagus
  mushroom:
    label: Mushrooms
    target: Pilze
    english: mushrooms
  olive:
    label: Olives
    target: Oliven
    english: olives
  bean:
    label: Beans
    target: Bohnen
    english: beans
  pea:
    label: Peas
    target: Erbsen
    english: peas
  walnut:
    label: Walnuts
    target: Walnüsse
    english: walnuts
  chestnut:
    label: Chestnuts
    target: Esskastanien
    english: chestnuts
  cheese:
    label: Cheese
    target: Käse
    english: cheese
