label: Food
picker: choice
default: onion
wordCategories: [food]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    label: Apples
    target: manzana
    english: apple
  pear:
    label: Pears
    target: pera
    english: pear
  peach:
    label: Peaches
    target: melocotón
    english: peach
  apricot:
    label: Apricots
    target: albaricoque
    english: apricot
  cherry:
    label: Cherries
    target: cerezas
    english: cherries
  plum:
    label: Plums
    target: ciruelas
    english: plums
  strawberry:
    label: Strawberries
    target: fresas
    english: strawberries
  raspberry:
    label: Raspberries
    target: frambuesas
    english: raspberries
  grape:
    label: Grapes
    target: uvas
    english: grapes
  orange:
    label: Oranges
    target: naranja
    english: orange
  lemon:
    label: Lemon
    target: limón
    english: lemon
  grapefruit:
    label: Grapefruit
    target: pomelo
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: cítricos
    english: citrus fruit
  banana:
    label: Bananas
    target: plátano
    english: banana
  kiwi:
    label: Kiwi fruit
    target: kiwi
    english: kiwi fruit
  mango:
    label: Mango
    target: mango
    english: mango
  pineapple:
    label: Pineapple
    target: piña
    english: pineapple
  melon:
    label: Melon
    target: melón
    english: melon
  watermelon:
    label: Watermelon
    target: sandía
    english: watermelon
  fig:
    label: Figs
    target: higos
    english: figs
  raisin:
    label: Raisins
    target: pasas
    english: raisins
  coconut:
    label: Coconut
    target: coco
    english: coconut
  avocado:
    label: Avocado
    target: aguacate
    english: avocado
  tomato:
    label: Tomatoes
    target: tomate
    english: tomato
  potato:
    label: Potatoes
    target: patata
    english: potato
  carrot:
    label: Carrots
    target: zanahoria
    english: carrot
  onion:
    label: Onion
    target: cebolla
    english: onion
  garlic:
    label: Garlic
    target: ajo
    english: garlic
  leek:
    label: Leeks
    target: puerro
    english: leek
  sweet_pepper:
    label: Sweet peppers
    target: pimiento
    english: sweet pepper
  aubergine:
    label: Aubergine
    target: berenjena
    english: aubergine
  courgette:
    label: Courgette
    target: calabacín
    english: courgette
  cucumber:
    label: Cucumber
    target: pepino
    english: cucumber
  lettuce:
    label: Lettuce
    target: lechuga
    english: lettuce
  spinach:
    label: Spinach
    target: espinacas
    english: spinach
  cabbage:
    label: Cabbage
    target: col o repollo
    english: cabbage
  broccoli:
    label: Broccoli
    target: brócoli
    english: broccoli
  asparagus:
    label: Asparagus
    target: espárragos
    english: asparagus
  beetroot:
    label: Beetroot
    target: remolacha
    english: beetroot
  pumpkin:
    label: Pumpkin
    target: calabaza
    english: pumpkin
  yam:
    label: Yam
    target: ñame
    english: yam
  celery:
    label: Celery
    target: apio
    english: celery
  mushroom:
    label: Mushrooms
    target: setas o champiñones
    english: mushrooms
  olive:
    label: Olives
    target: aceitunas
    english: olives
  seaweed:
    label: Seaweed
    target: algas
    english: seaweed
  pulses:
    label: Pulses
    target: legumbres
    english: pulses
  bean:
    label: Beans
    target: alubias o judías
    english: beans
  broad_bean:
    label: Broad beans
    target: habas
    english: broad beans
  pea:
    label: Peas
    target: guisantes
    english: peas
  chickpea:
    label: Chickpeas
    target: garbanzos
    english: chickpeas
  lentil:
    label: Lentils
    target: lentejas
    english: lentils
  soy:
    label: Soya
    target: soja
    english: soya
  soy_sauce:
    label: Soy sauce
    target: salsa de soja
    english: soy sauce
  lupin:
    label: Lupin
    target: altramuces
    english: lupin
  peanuts:
    label: Peanuts
    target: cacahuetes
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: frutos secos
    english: tree nuts
  almond:
    label: Almonds
    target: almendras
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: avellanas
    english: hazelnuts
  walnut:
    label: Walnuts
    target: nueces
    english: walnuts
  cashew:
    label: Cashews
    target: anacardos
    english: cashews
  pistachio:
    label: Pistachios
    target: pistachos
    english: pistachios
  pecan:
    label: Pecans
    target: nueces pecanas
    english: pecans
  brazil_nut:
    label: Brazil nuts
    target: nueces de Brasil
    english: Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: nueces de macadamia
    english: macadamia nuts
  pine_nut:
    label: Pine nuts
    target: piñones
    english: pine nuts
  chestnut:
    label: Chestnuts
    target: castañas
    english: chestnuts
  sesame:
    label: Sesame
    target: sésamo
    english: sesame
  sunflower_seed:
    label: Sunflower seeds
    target: pipas de girasol
    english: sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: semillas de amapola
    english: poppy seeds
  mustard:
    label: Mustard
    target: mostaza
    english: mustard
  chilli:
    label: Chilli
    target: guindilla o chile
    english: chilli
  black_pepper:
    label: Black pepper
    target: pimienta negra
    english: black pepper
  coriander:
    label: Coriander
    target: cilantro
    english: coriander
  parsley:
    label: Parsley
    target: perejil
    english: parsley
  cinnamon:
    label: Cinnamon
    target: canela
    english: cinnamon
  ginger:
    label: Ginger
    target: jengibre
    english: ginger
  salt:
    label: Salt
    target: sal
    english: salt
  sugar:
    label: Sugar
    target: azúcar
    english: sugar
  gluten:
    label: Gluten
    target: gluten
    english: gluten
  wheat:
    label: Wheat
    target: trigo
    english: wheat
  barley:
    label: Barley
    target: cebada
    english: barley
  rye:
    label: Rye
    target: centeno
    english: rye
  oats:
    label: Oats
    target: avena
    english: oats
  buckwheat:
    label: Buckwheat
    target: trigo sarraceno
    english: buckwheat
  maize:
    label: Maize
    target: maíz
    english: maize
  rice:
    label: Rice
    target: arroz
    english: rice
  bread:
    label: Bread
    target: pan
    english: bread
  yeast:
    label: Yeast
    target: levadura
    english: yeast
  meat:
    label: Meat
    target: carne
    english: meat
  pork:
    label: Pork
    target: cerdo
    english: pork
  ham:
    label: Ham
    target: jamón
    english: ham
  bacon:
    label: Bacon
    target: beicon o panceta
    english: bacon
  lard:
    label: Lard
    target: manteca de cerdo
    english: lard
  beef:
    label: Beef
    target: carne de vacuno
    english: beef
  veal:
    label: Veal
    target: ternera
    english: veal
  lamb:
    label: Lamb
    target: cordero
    english: lamb
  chicken:
    label: Chicken
    target: pollo
    english: chicken
  duck:
    label: Duck
    target: pato
    english: duck
  horse_meat:
    label: Horse meat
    target: carne de caballo
    english: horse meat
  offal:
    label: Offal
    target: casquería
    english: offal
  gelatine:
    label: Gelatine
    target: gelatina
    english: gelatine
  fish:
    label: Fish
    target: pescado
    english: fish
  salmon:
    label: Salmon
    target: salmón
    english: salmon
  tuna:
    label: Tuna
    target: atún o bonito
    english: tuna
  cod:
    label: Cod
    target: bacalao
    english: cod
  mackerel:
    label: Mackerel
    target: caballa
    english: mackerel
  anchovy:
    label: Anchovies
    target: anchoas o boquerones
    english: anchovies
  fish_roe:
    label: Fish roe
    target: huevas de pescado
    english: fish roe
  shellfish:
    label: Shellfish
    target: marisco
    english: shellfish
  prawn:
    label: Prawns
    target: gambas, langostinos o camarones
    english: prawns
  crab:
    label: Crab
    target: cangrejo, centollo, nécora o buey de mar
    english: crab
  lobster:
    label: Lobster
    target: langosta o bogavante
    english: lobster
  mussel:
    label: Mussels
    target: mejillones
    english: mussels
  clam:
    label: Clams
    target: almejas o chirlas
    english: clams
  oyster:
    label: Oysters
    target: ostras
    english: oysters
  squid:
    label: Squid
    target: calamares o chipirones
    english: squid
  octopus:
    label: Octopus
    target: pulpo
    english: octopus
  milk:
    label: Milk
    target: leche
    english: milk
  cheese:
    label: Cheese
    target: queso
    english: cheese
  butter:
    label: Butter
    target: mantequilla
    english: butter
  cream:
    label: Cream
    target: nata
    english: cream
  yoghurt:
    label: Yoghurt
    target: yogur
    english: yoghurt
  egg:
    label: Eggs
    target: huevo
    english: egg
  mayonnaise:
    label: Mayonnaise
    target: mayonesa
    english: mayonnaise
  honey:
    label: Honey
    target: miel
    english: honey
  chocolate:
    label: Chocolate
    target: chocolate
    english: chocolate
  vinegar:
    label: Vinegar
    target: vinagre
    english: vinegar
  sulphites:
    label: Sulphites
    target: sulfitos
    english: sulphites
  msg:
    label: MSG
    target: glutamato monosódico
    english: MSG
  fruit:
    label: Fruit
    target: fruta
    english: fruit
  vegetables:
    label: Vegetables
    target: verduras u hortalizas
    english: vegetables
  ice_cream:
    label: Ice cream
    target: helado
    english: ice cream
  pasta:
    label: Pasta
    target: pasta
    english: pasta
  biscuit:
    label: Biscuits
    target: galletas
    english: biscuits
  crisps:
    label: Crisps
    target: patatas fritas de bolsa
    english: crisps
  olive_oil:
    label: Olive oil
    target: aceite de oliva
    english: olive oil
  jam:
    label: Jam
    target: mermelada
    english: jam
  tofu:
    label: Tofu
    target: tofu
    english: tofu
  fish_stock:
    label: Fish stock
    target: caldo de pescado
    english: fish stock
  meat_stock:
    label: Meat stock
    target: caldo de carne o de ave
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: edulcorante artificial
    english: artificial sweetener
