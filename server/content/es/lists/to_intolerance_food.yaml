label: Food
picker: choice
default: peanuts
wordCategories: [food]
typed:
  target: 'a este alimento: {text}'
  english: 'to this food: {text}'
items:
  apple:
    label: Apples
    target: a la manzana
    english: to apples
  pear:
    label: Pears
    target: a la pera
    english: to pears
  peach:
    label: Peaches
    target: al melocotón
    english: to peaches
  apricot:
    label: Apricots
    target: al albaricoque
    english: to apricots
  cherry:
    label: Cherries
    target: a las cerezas
    english: to cherries
  plum:
    label: Plums
    target: a las ciruelas
    english: to plums
  strawberry:
    label: Strawberries
    target: a las fresas
    english: to strawberries
  raspberry:
    label: Raspberries
    target: a las frambuesas
    english: to raspberries
  grape:
    label: Grapes
    target: a las uvas
    english: to grapes
  orange:
    label: Oranges
    target: a la naranja
    english: to oranges
  lemon:
    label: Lemon
    target: al limón
    english: to lemon
  grapefruit:
    label: Grapefruit
    target: al pomelo
    english: to grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: a los cítricos
    english: to citrus fruit
  banana:
    label: Bananas
    target: al plátano
    english: to bananas
  kiwi:
    label: Kiwi fruit
    target: al kiwi
    english: to kiwi fruit
  mango:
    label: Mango
    target: al mango
    english: to mango
  pineapple:
    label: Pineapple
    target: a la piña
    english: to pineapple
  melon:
    label: Melon
    target: al melón
    english: to melon
  watermelon:
    label: Watermelon
    target: a la sandía
    english: to watermelon
  fig:
    label: Figs
    target: a los higos
    english: to figs
  raisin:
    label: Raisins
    target: a las pasas
    english: to raisins
  coconut:
    label: Coconut
    target: al coco
    english: to coconut
  avocado:
    label: Avocado
    target: al aguacate
    english: to avocado
  tomato:
    label: Tomatoes
    target: al tomate
    english: to tomatoes
  potato:
    label: Potatoes
    target: a la patata
    english: to potatoes
  carrot:
    label: Carrots
    target: a la zanahoria
    english: to carrots
  onion:
    label: Onion
    target: a la cebolla
    english: to onion
  garlic:
    label: Garlic
    target: al ajo
    english: to garlic
  leek:
    label: Leeks
    target: al puerro
    english: to leeks
  sweet_pepper:
    label: Sweet peppers
    target: al pimiento
    english: to sweet peppers
  aubergine:
    label: Aubergine
    target: a la berenjena
    english: to aubergine
  courgette:
    label: Courgette
    target: al calabacín
    english: to courgette
  cucumber:
    label: Cucumber
    target: al pepino
    english: to cucumber
  lettuce:
    label: Lettuce
    target: a la lechuga
    english: to lettuce
  spinach:
    label: Spinach
    target: a las espinacas
    english: to spinach
  cabbage:
    label: Cabbage
    target: a la col y al repollo
    english: to cabbage
  broccoli:
    label: Broccoli
    target: al brócoli
    english: to broccoli
  asparagus:
    label: Asparagus
    target: a los espárragos
    english: to asparagus
  beetroot:
    label: Beetroot
    target: a la remolacha
    english: to beetroot
  pumpkin:
    label: Pumpkin
    target: a la calabaza
    english: to pumpkin
  yam:
    label: Yam
    target: al ñame
    english: to yam
  celery:
    label: Celery
    target: al apio
    english: to celery
  mushroom:
    label: Mushrooms
    target: a las setas y a los champiñones
    english: to mushrooms
  olive:
    label: Olives
    target: a las aceitunas
    english: to olives
  seaweed:
    label: Seaweed
    target: a las algas
    english: to seaweed
  pulses:
    label: Pulses
    target: a las legumbres
    english: to pulses
  bean:
    label: Beans
    target: a las alubias y a las judías
    english: to beans
  broad_bean:
    label: Broad beans
    target: a las habas
    english: to broad beans
  pea:
    label: Peas
    target: a los guisantes
    english: to peas
  chickpea:
    label: Chickpeas
    target: a los garbanzos
    english: to chickpeas
  lentil:
    label: Lentils
    target: a las lentejas
    english: to lentils
  soy:
    label: Soya
    target: a la soja
    english: to soya
  soy_sauce:
    label: Soy sauce
    target: a la salsa de soja
    english: to soy sauce
  lupin:
    label: Lupin
    target: a los altramuces
    english: to lupin
  peanuts:
    label: Peanuts
    target: a los cacahuetes
    english: to peanuts
  tree_nuts:
    label: Tree nuts
    target: a los frutos secos
    english: to tree nuts
  almond:
    label: Almonds
    target: a las almendras
    english: to almonds
  hazelnut:
    label: Hazelnuts
    target: a las avellanas
    english: to hazelnuts
  walnut:
    label: Walnuts
    target: a las nueces
    english: to walnuts
  cashew:
    label: Cashews
    target: a los anacardos
    english: to cashews
  pistachio:
    label: Pistachios
    target: a los pistachos
    english: to pistachios
  pecan:
    label: Pecans
    target: a las nueces pecanas
    english: to pecans
  brazil_nut:
    label: Brazil nuts
    target: a las nueces de Brasil
    english: to Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: a las nueces de macadamia
    english: to macadamia nuts
  pine_nut:
    label: Pine nuts
    target: a los piñones
    english: to pine nuts
  chestnut:
    label: Chestnuts
    target: a las castañas
    english: to chestnuts
  sesame:
    label: Sesame
    target: al sésamo
    english: to sesame
  sunflower_seed:
    label: Sunflower seeds
    target: a las pipas de girasol
    english: to sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: a las semillas de amapola
    english: to poppy seeds
  mustard:
    label: Mustard
    target: a la mostaza
    english: to mustard
  chilli:
    label: Chilli
    target: a la guindilla y al chile
    english: to chilli
  black_pepper:
    label: Black pepper
    target: a la pimienta negra
    english: to black pepper
  coriander:
    label: Coriander
    target: al cilantro
    english: to coriander
  parsley:
    label: Parsley
    target: al perejil
    english: to parsley
  cinnamon:
    label: Cinnamon
    target: a la canela
    english: to cinnamon
  ginger:
    label: Ginger
    target: al jengibre
    english: to ginger
  sugar:
    label: Sugar
    target: al azúcar
    english: to sugar
  gluten:
    label: Gluten
    target: al gluten
    english: to gluten
  wheat:
    label: Wheat
    target: al trigo
    english: to wheat
  barley:
    label: Barley
    target: a la cebada
    english: to barley
  rye:
    label: Rye
    target: al centeno
    english: to rye
  oats:
    label: Oats
    target: a la avena
    english: to oats
  buckwheat:
    label: Buckwheat
    target: al trigo sarraceno
    english: to buckwheat
  maize:
    label: Maize
    target: al maíz
    english: to maize
  rice:
    label: Rice
    target: al arroz
    english: to rice
  bread:
    label: Bread
    target: al pan
    english: to bread
  yeast:
    label: Yeast
    target: a la levadura
    english: to yeast
  meat:
    label: Meat
    target: a la carne
    english: to meat
  pork:
    label: Pork
    target: al cerdo
    english: to pork
  ham:
    label: Ham
    target: al jamón
    english: to ham
  bacon:
    label: Bacon
    target: al beicon y a la panceta
    english: to bacon
  lard:
    label: Lard
    target: a la manteca de cerdo
    english: to lard
  beef:
    label: Beef
    target: a la carne de vacuno
    english: to beef
  veal:
    label: Veal
    target: a la ternera
    english: to veal
  lamb:
    label: Lamb
    target: al cordero
    english: to lamb
  chicken:
    label: Chicken
    target: al pollo
    english: to chicken
  duck:
    label: Duck
    target: al pato
    english: to duck
  horse_meat:
    label: Horse meat
    target: a la carne de caballo
    english: to horse meat
  offal:
    label: Offal
    target: a la casquería
    english: to offal
  gelatine:
    label: Gelatine
    target: a la gelatina
    english: to gelatine
  fish:
    label: Fish
    target: al pescado
    english: to fish
  salmon:
    label: Salmon
    target: al salmón
    english: to salmon
  tuna:
    label: Tuna
    target: al atún y al bonito
    english: to tuna
  cod:
    label: Cod
    target: al bacalao
    english: to cod
  mackerel:
    label: Mackerel
    target: a la caballa
    english: to mackerel
  anchovy:
    label: Anchovies
    target: a las anchoas y a los boquerones
    english: to anchovies
  fish_roe:
    label: Fish roe
    target: a las huevas de pescado
    english: to fish roe
  shellfish:
    label: Shellfish
    target: al marisco
    english: to shellfish
  prawn:
    label: Prawns
    target: a las gambas, los langostinos y los camarones
    english: to prawns
  crab:
    label: Crab
    target: al cangrejo, el centollo, la nécora y el buey de mar
    english: to crab
  lobster:
    label: Lobster
    target: a la langosta y al bogavante
    english: to lobster
  mussel:
    label: Mussels
    target: a los mejillones
    english: to mussels
  clam:
    label: Clams
    target: a las almejas y a las chirlas
    english: to clams
  oyster:
    label: Oysters
    target: a las ostras
    english: to oysters
  squid:
    label: Squid
    target: a los calamares y a los chipirones
    english: to squid
  octopus:
    label: Octopus
    target: al pulpo
    english: to octopus
  milk:
    label: Milk
    target: a la leche
    english: to milk
  cheese:
    label: Cheese
    target: al queso
    english: to cheese
  butter:
    label: Butter
    target: a la mantequilla
    english: to butter
  cream:
    label: Cream
    target: a la nata
    english: to cream
  yoghurt:
    label: Yoghurt
    target: al yogur
    english: to yoghurt
  egg:
    label: Eggs
    target: al huevo
    english: to eggs
  mayonnaise:
    label: Mayonnaise
    target: a la mayonesa
    english: to mayonnaise
  honey:
    label: Honey
    target: a la miel
    english: to honey
  chocolate:
    label: Chocolate
    target: al chocolate
    english: to chocolate
  vinegar:
    label: Vinegar
    target: al vinagre
    english: to vinegar
  sulphites:
    label: Sulphites
    target: a los sulfitos
    english: to sulphites
  msg:
    label: MSG
    target: al glutamato monosódico
    english: to MSG
  lactose:
    label: Lactose
    target: a la lactosa
    english: to lactose
  fructose:
    label: Fructose
    target: a la fructosa
    english: to fructose
  fruit:
    label: Fruit
    target: a la fruta
    english: to fruit
  vegetables:
    label: Vegetables
    target: a las verduras y hortalizas
    english: to vegetables
  olive_oil:
    label: Olive oil
    target: al aceite de oliva
    english: to olive oil
  tofu:
    label: Tofu
    target: al tofu
    english: to tofu
  fish_stock:
    label: Fish stock
    target: al caldo de pescado
    english: to fish stock
  meat_stock:
    label: Meat stock
    target: al caldo de carne y al de ave
    english: to meat stock
  sweetener:
    label: Artificial sweetener
    target: a los edulcorantes artificiales
    english: to artificial sweeteners
