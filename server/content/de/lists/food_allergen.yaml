label: Food
picker: choice
default: peanuts
wordCategories: [food]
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
    target: Pflaumen und Zwetschgen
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
    target: Zitrone
    english: lemon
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
    target: Kiwi
    english: kiwi fruit
  mango:
    target: Mango
    english: mango
  pineapple:
    target: Ananas
    english: pineapple
  melon:
    target: Melone
    english: melon
  watermelon:
    target: Wassermelone
    english: watermelon
  fig:
    target: Feigen
    english: figs
  raisin:
    target: Rosinen
    english: raisins
  coconut:
    target: Kokosnuss
    english: coconut
  avocado:
    target: Avocado
    english: avocado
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
    english: onion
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
    english: aubergine
  courgette:
    target: Zucchini
    english: courgette
  cucumber:
    target: Gurken
    english: cucumber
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
  yam:
    target: Yamswurzel
    english: yam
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
    target: Saubohnen oder Dicke Bohnen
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
  soy:
    target: Soja
    english: soya
  soy_sauce:
    target: Sojasoße
    english: soy sauce
  lupin:
    target: Lupinen
    english: lupin
  peanuts:
    target: Erdnüsse
    english: peanuts
  tree_nuts:
    target: Nüsse und Mandeln
    english: tree nuts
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
    target: Esskastanien und Maronen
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
  gluten:
    target: Gluten
    english: gluten
  wheat:
    target: Weizen
    english: wheat
  barley:
    target: Gerste
    english: barley
  rye:
    target: Roggen
    english: rye
  oats:
    target: Hafer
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
  horse_meat:
    target: Pferdefleisch
    english: horse meat
  offal:
    target: Innereien
    english: offal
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
    target: Kabeljau und Dorsch
    english: cod
  mackerel:
    target: Makrele
    english: mackerel
  anchovy:
    target: Sardellen
    english: anchovies
  fish_roe:
    target: Fischrogen
    english: fish roe
  shellfish:
    target: Meeresfrüchte
    english: shellfish
  prawn:
    target: Garnelen und Krabben
    english: prawns
  crab:
    target: Krebse und Krabben
    english: crab
  lobster:
    target: Hummer und Langusten
    english: lobster
  mussel:
    target: Miesmuscheln
    english: mussels
  clam:
    target: Venusmuscheln und ähnliche Muscheln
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
    target: Sahne und Rahm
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
  sulphites:
    target: Sulfite
    english: sulphites
  msg:
    target: Glutamat
    english: MSG
  fruit:
    target: Obst
    english: fruit
  vegetables:
    target: Gemüse
    english: vegetables
  ice_cream:
    target: Speiseeis
    english: ice cream
  pasta:
    target: Nudeln
    english: pasta
  biscuit:
    target: Kekse
    english: biscuits
  crisps:
    target: Chips
    english: crisps
  olive_oil:
    target: Olivenöl
    english: olive oil
  jam:
    target: Marmelade
    english: jam
  tofu:
    target: Tofu
    english: tofu
  fish_stock:
    target: Fischbrühe und Fischfond
    english: fish stock
  meat_stock:
    target: Brühe und Fond aus Fleisch oder Geflügel
    english: meat stock
  sweetener:
    target: Süßstoff
    english: artificial sweetener
