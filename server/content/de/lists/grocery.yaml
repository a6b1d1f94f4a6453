label: Item
picker: choice
default: milk
wordCategories: [food, drink]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    target: Äpfel
    english: apples
  pear:
    target: Birnen
    english: pears
  peach:
    target: Pfirsiche
    english: peaches
  apricot:
    target: Aprikosen
    english: apricots
  cherry:
    target: Kirschen
    english: cherries
  plum:
    target: Pflaumen
    english: plums
  strawberry:
    target: Erdbeeren
    english: strawberries
  raspberry:
    target: Himbeeren
    english: raspberries
  grape:
    target: Trauben
    english: grapes
  orange:
    target: Orangen
    english: oranges
  lemon:
    target: Zitronen
    english: lemons
  grapefruit:
    target: Grapefruit
    english: grapefruit
  citrus_fruit:
    target: Zitrusfrüchte
    english: citrus fruit
  banana:
    target: Bananen
    english: bananas
  kiwi:
    target: Kiwis
    english: kiwi fruit
  mango:
    target: Mangos
    english: mangoes
  pineapple:
    target: Ananas
    english: pineapple
  melon:
    target: Melonen
    english: melons
  watermelon:
    target: Wassermelonen
    english: watermelons
  fig:
    target: Feigen
    english: figs
  raisin:
    target: Rosinen
    english: raisins
  avocado:
    target: Avocados
    english: avocados
  tomato:
    target: Tomaten
    english: tomatoes
  potato:
    target: Kartoffeln
    english: potatoes
  carrot:
    target: Karotten
    english: carrots
  onion:
    target: Zwiebeln
    english: onions
  garlic:
    target: Knoblauch
    english: garlic
  leek:
    target: Lauch
    english: leeks
  sweet_pepper:
    target: Paprika
    english: sweet peppers
  aubergine:
    target: Auberginen
    english: aubergines
  courgette:
    target: Zucchini
    english: courgettes
  cucumber:
    target: Gurken
    english: cucumbers
  lettuce:
    target: Blattsalat
    english: lettuce
  spinach:
    target: Spinat
    english: spinach
  cabbage:
    target: Kohl
    english: cabbage
  broccoli:
    target: Brokkoli
    english: broccoli
  asparagus:
    target: Spargel
    english: asparagus
  beetroot:
    target: Rote Bete
    english: beetroot
  pumpkin:
    target: Kürbis
    english: pumpkin
  celery:
    target: Sellerie
    english: celery
  mushroom:
    target: Pilze
    english: mushrooms
  olive:
    target: Oliven
    english: olives
  seaweed:
    target: Algen
    english: seaweed
  pulses:
    target: Hülsenfrüchte
    english: pulses
  bean:
    target: Bohnen
    english: beans
  broad_bean:
    target: Saubohnen
    english: broad beans
  pea:
    target: Erbsen
    english: peas
  chickpea:
    target: Kichererbsen
    english: chickpeas
  lentil:
    target: Linsen
    english: lentils
  soy_sauce:
    target: Sojasoße
    english: soy sauce
  peanuts:
    target: Erdnüsse
    english: peanuts
  tree_nuts:
    target: Nüsse
    english: nuts
  almond:
    target: Mandeln
    english: almonds
  hazelnut:
    target: Haselnüsse
    english: hazelnuts
  walnut:
    target: Walnüsse
    english: walnuts
  cashew:
    target: Cashewkerne
    english: cashews
  pistachio:
    target: Pistazien
    english: pistachios
  pecan:
    target: Pekannüsse
    english: pecans
  brazil_nut:
    target: Paranüsse
    english: Brazil nuts
  macadamia:
    target: Macadamianüsse
    english: macadamia nuts
  pine_nut:
    target: Pinienkerne
    english: pine nuts
  chestnut:
    target: Esskastanien
    english: chestnuts
  sesame:
    target: Sesam
    english: sesame
  sunflower_seed:
    target: Sonnenblumenkerne
    english: sunflower seeds
  poppy_seed:
    target: Mohn
    english: poppy seeds
  mustard:
    target: Senf
    english: mustard
  chilli:
    target: Chili
    english: chilli
  black_pepper:
    target: Pfeffer
    english: black pepper
  coriander:
    target: Koriander
    english: coriander
  parsley:
    target: Petersilie
    english: parsley
  cinnamon:
    target: Zimt
    english: cinnamon
  ginger:
    target: Ingwer
    english: ginger
  salt:
    target: Salz
    english: salt
  sugar:
    target: Zucker
    english: sugar
  oats:
    target: Haferflocken
    english: oats
  buckwheat:
    target: Buchweizen
    english: buckwheat
  maize:
    target: Mais
    english: maize
  rice:
    target: Reis
    english: rice
  bread:
    target: Brot
    english: bread
  yeast:
    target: Hefe
    english: yeast
  meat:
    target: Fleisch
    english: meat
  pork:
    target: Schweinefleisch
    english: pork
  ham:
    target: Schinken
    english: ham
  bacon:
    target: Speck
    english: bacon
  lard:
    target: Schweineschmalz
    english: lard
  beef:
    target: Rindfleisch
    english: beef
  veal:
    target: Kalbfleisch
    english: veal
  lamb:
    target: Lammfleisch
    english: lamb
  chicken:
    target: Hühnerfleisch
    english: chicken
  duck:
    target: Ente
    english: duck
  gelatine:
    target: Gelatine
    english: gelatine
  fish:
    target: Fisch
    english: fish
  salmon:
    target: Lachs
    english: salmon
  tuna:
    target: Thunfisch
    english: tuna
  cod:
    target: Kabeljau
    english: cod
  mackerel:
    target: Makrele
    english: mackerel
  anchovy:
    target: Sardellen
    english: anchovies
  shellfish:
    target: Meeresfrüchte
    english: seafood
  prawn:
    target: Garnelen
    english: prawns
  crab:
    target: Krebsfleisch
    english: crab meat
  lobster:
    target: Hummer
    english: lobster
  mussel:
    target: Miesmuscheln
    english: mussels
  clam:
    target: Venusmuscheln
    english: clams
  oyster:
    target: Austern
    english: oysters
  squid:
    target: Tintenfisch
    english: squid
  octopus:
    target: Oktopus
    english: octopus
  milk:
    target: Milch
    english: milk
  cheese:
    target: Käse
    english: cheese
  butter:
    target: Butter
    english: butter
  cream:
    target: Sahne
    english: cream
  yoghurt:
    target: Joghurt
    english: yoghurt
  egg:
    target: Eier
    english: eggs
  mayonnaise:
    target: Mayonnaise
    english: mayonnaise
  honey:
    target: Honig
    english: honey
  chocolate:
    target: Schokolade
    english: chocolate
  vinegar:
    target: Essig
    english: vinegar
  still_water:
    target: stilles Wasser
    english: still water
  sparkling_water:
    target: Wasser mit Kohlensäure
    english: sparkling water
  coffee:
    target: Kaffee
    english: coffee
  tea:
    target: Tee
    english: tea
  herbal_tea:
    target: Kräutertee
    english: herbal tea
  hot_chocolate:
    target: Trinkschokolade
    english: drinking chocolate
  orange_juice:
    target: Orangensaft
    english: orange juice
  apple_juice:
    target: Apfelsaft
    english: apple juice
  cola:
    target: Cola
    english: cola
  beer:
    target: Bier
    english: beer
  red_wine:
    target: Rotwein
    english: red wine
  white_wine:
    target: Weißwein
    english: white wine
  fruit:
    label: Fruit
    target: Obst
    english: fruit
  vegetables:
    label: Vegetables
    target: Gemüse
    english: vegetables
  ice_cream:
    label: Ice cream
    target: Eis
    english: ice cream
  pasta:
    label: Pasta
    target: Nudeln
    english: pasta
  biscuit:
    label: Biscuits
    target: Kekse
    english: biscuits
  crisps:
    label: Crisps
    target: Chips
    english: crisps
  olive_oil:
    label: Olive oil
    target: Olivenöl
    english: olive oil
  jam:
    label: Jam
    target: Marmelade
    english: jam
  tofu:
    label: Tofu
    target: Tofu
    english: tofu
  fish_stock:
    label: Fish stock
    target: Fischbrühe
    english: fish stock
  meat_stock:
    label: Meat stock
    target: Fleischbrühe
    english: meat stock
  ice_cubes:
    label: Ice cubes
    target: Eiswürfel
    english: ice cubes
  sweetener:
    label: Artificial sweetener
    target: Süßstoff
    english: artificial sweetener
