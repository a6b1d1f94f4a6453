label: Food
picker: choice
default: tomato
wordCategories: [food]
items:
  apple:
    label: Apples
    target: μήλα
    english: apples
  pear:
    label: Pears
    target: αχλάδια
    english: pears
  peach:
    label: Peaches
    target: ροδάκινα
    english: peaches
  apricot:
    label: Apricots
    target: βερίκοκα
    english: apricots
  cherry:
    label: Cherries
    target: κεράσια
    english: cherries
  plum:
    label: Plums
    target: δαμάσκηνα
    english: plums
  strawberry:
    label: Strawberries
    target: φράουλες
    english: strawberries
  grape:
    label: Grapes
    target: σταφύλια
    english: grapes
  orange:
    label: Oranges
    target: πορτοκάλια
    english: oranges
  banana:
    label: Bananas
    target: μπανάνες
    english: bananas
  fig:
    label: Figs
    target: σύκα
    english: figs
  raisin:
    label: Raisins
    target: σταφίδες
    english: raisins
  tomato:
    label: Tomatoes
    target: ντομάτες
    english: tomatoes
  potato:
    label: Potatoes
    target: πατάτες
    english: potatoes
  carrot:
    label: Carrots
    target: καρότα
    english: carrots
  leek:
    label: Leeks
    target: πράσα
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: πιπεριές
    english: sweet peppers
  spinach:
    label: Spinach
    target: σπανάκι
    english: spinach
  mushroom:
    label: Mushrooms
    target: μανιτάρια
    english: mushrooms
  olive:
    label: Olives
    target: ελιές
    english: olives
  bean:
    label: Beans
    target: φασόλια
    english: beans
  almond:
    label: Almonds
    target: αμύγδαλα
    english: almonds
  walnut:
    label: Walnuts
    target: καρύδια
    english: walnuts
  pistachio:
    label: Pistachios
    target: φιστίκια Αιγίνης
    english: pistachios
  chestnut:
    label: Chestnuts
    target: κάστανα
    english: chestnuts
  prawn:
    label: Prawns
    target: γαρίδες
    english: prawns
  mussel:
    label: Mussels
    target: μύδια
    english: mussels
  cheese:
    label: Cheese
    target: τυρί
    english: cheese
  honey:
    label: Honey
    target: μέλι
    english: honey
