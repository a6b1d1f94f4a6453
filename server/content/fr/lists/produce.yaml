label: Produce
picker: choice
default: tomato
wordCategories: [food]
items:
  almond:
    label: Almonds
    target: d’amandes
    pronunciation: dah-mahnd
    english: almonds
  apple:
    label: Apples
    target: de pommes
    pronunciation: duh pom
    english: apples
  apricot:
    label: Apricots
    target: d’abricots
    pronunciation: dah-bree-koh
    english: apricots
  asparagus:
    label: Asparagus
    target: d’asperges
    pronunciation: dahs-pehrzh
    english: asparagus
  aubergine:
    label: Aubergines
    target: d’aubergines
    pronunciation: doh-behr-zheen
    english: aubergines
  banana:
    label: Bananas
    target: de bananes
    pronunciation: duh bah-nahnn
    english: bananas
  carrot:
    label: Carrots
    target: de carottes
    pronunciation: duh kah-rot
    english: carrots
  cherry:
    label: Cherries
    target: de cerises
    pronunciation: duh suh-reez
    english: cherries
  chestnut:
    label: Chestnuts
    target: de châtaignes
    pronunciation: duh shah-tehny
    english: chestnuts
  clam:
    label: Clams
    target: de palourdes
    pronunciation: duh pah-loord
    english: clams
  courgette:
    label: Courgettes
    target: de courgettes
    pronunciation: duh koor-zheht
    english: courgettes
  fig:
    label: Figs
    target: de figues
    pronunciation: duh feeg
    english: figs
  grape:
    label: Grapes
    target: de raisin
    pronunciation: duh reh-zan
    english: grapes
  bean:
    label: Green beans
    target: de haricots verts
    pronunciation: duh ah-ree-koh vehr
    english: green beans
  leek:
    label: Leeks
    target: de poireaux
    pronunciation: duh pwah-roh
    english: leeks
  lemon:
    label: Lemons
    target: de citrons
    pronunciation: duh see-trohn
    english: lemons
  mushroom:
    label: Mushrooms
    target: de champignons
    pronunciation: duh shahn-pee-nyohn
    english: mushrooms
  mussel:
    label: Mussels
    target: de moules
    pronunciation: duh mool
    english: mussels
  olive:
    label: Olives
    target: d’olives
    pronunciation: doh-leev
    english: olives
  onion:
    label: Onions
    target: d’oignons
    pronunciation: doh-nyohn
    english: onions
  orange:
    label: Oranges
    target: d’oranges
    pronunciation: doh-rahnzh
    english: oranges
  peach:
    label: Peaches
    target: de pêches
    pronunciation: duh pehsh
    english: peaches
  pear:
    label: Pears
    target: de poires
    pronunciation: duh pwahr
    english: pears
  pea:
    label: Peas
    target: de petits pois
    pronunciation: duh puh-tee pwah
    english: peas
  plum:
    label: Plums
    target: de prunes
    pronunciation: duh prewn
    english: plums
  potato:
    label: Potatoes
    target: de pommes de terre
    pronunciation: duh pom duh tehr
    english: potatoes
  prawn:
    label: Prawns
    target: de crevettes
    pronunciation: duh kruh-veht
    english: prawns
  raspberry:
    label: Raspberries
    target: de framboises
    pronunciation: duh frahn-bwahz
    english: raspberries
  spinach:
    label: Spinach
    target: d’épinards
    pronunciation: day-pee-nahr
    english: spinach
  strawberry:
    label: Strawberries
    target: de fraises
    pronunciation: duh frehz
    english: strawberries
  sweet_pepper:
    label: Sweet peppers
    target: de poivrons
    pronunciation: duh pwah-vrohn
    english: sweet peppers
  tomato:
    label: Tomatoes
    target: de tomates
    pronunciation: duh toh-maht
    english: tomatoes
  walnut:
    label: Walnuts
    target: de noix
    pronunciation: duh nwah
    english: walnuts
