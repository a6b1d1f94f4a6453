label: Item
picker: choice
default: milk
wordCategories: [food, drink, toiletries]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    label: Apples
    target: manzanas
    english: apples
  pear:
    label: Pears
    target: peras
    english: pears
  peach:
    label: Peaches
    target: melocotones
    english: peaches
  apricot:
    label: Apricots
    target: albaricoques
    english: apricots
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
    target: naranjas
    english: oranges
  lemon:
    label: Lemon
    target: limones
    english: lemons
  grapefruit:
    label: Grapefruit
    target: pomelos
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: cítricos
    english: citrus fruit
  banana:
    label: Bananas
    target: plátanos
    english: bananas
  kiwi:
    label: Kiwi fruit
    target: kiwis
    english: kiwi fruit
  mango:
    label: Mango
    target: mangos
    english: mangoes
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
    target: aguacates
    english: avocados
  tomato:
    label: Tomatoes
    target: tomates
    english: tomatoes
  potato:
    label: Potatoes
    target: patatas
    english: potatoes
  carrot:
    label: Carrots
    target: zanahorias
    english: carrots
  onion:
    label: Onion
    target: cebollas
    english: onions
  garlic:
    label: Garlic
    target: ajos
    english: garlic
  leek:
    label: Leeks
    target: puerros
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: pimientos
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: berenjenas
    english: aubergines
  courgette:
    label: Courgette
    target: calabacines
    english: courgettes
  cucumber:
    label: Cucumber
    target: pepinos
    english: cucumbers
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
    target: col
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
    target: setas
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
    target: alubias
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
    target: guindillas
    english: chillies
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
    target: carne de cerdo
    english: pork
  ham:
    label: Ham
    target: jamón
    english: ham
  bacon:
    label: Bacon
    target: beicon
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
    target: ternera blanca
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
    target: atún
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
    target: anchoas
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
    target: gambas
    english: prawns
  crab:
    label: Crab
    target: cangrejo
    english: crab
  lobster:
    label: Lobster
    target: langosta
    english: lobster
  mussel:
    label: Mussels
    target: mejillones
    english: mussels
  clam:
    label: Clams
    target: almejas
    english: clams
  oyster:
    label: Oysters
    target: ostras
    english: oysters
  squid:
    label: Squid
    target: calamares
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
    target: yogures
    english: yoghurt
  egg:
    label: Eggs
    target: huevos
    english: eggs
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
  still_water:
    label: Still water
    target: agua sin gas
    english: still water
  sparkling_water:
    label: Sparkling water
    target: agua con gas
    english: sparkling water
  coffee:
    label: Coffee
    target: café
    english: coffee
  tea:
    label: Tea
    target: té
    english: tea
  herbal_tea:
    label: Herbal tea
    target: infusiones
    english: herbal tea
  hot_chocolate:
    label: Hot chocolate
    target: chocolate a la taza
    english: hot chocolate
  orange_juice:
    label: Orange juice
    target: zumo de naranja
    english: orange juice
  apple_juice:
    label: Apple juice
    target: zumo de manzana
    english: apple juice
  cola:
    label: Cola
    target: refrescos de cola
    english: cola
  beer:
    label: Beer
    target: cerveza
    english: beer
  red_wine:
    label: Red wine
    target: vino tinto
    english: red wine
  white_wine:
    label: White wine
    target: vino blanco
    english: white wine
  plasters:
    label: Plasters
    target: tiritas
    english: plasters
  bandage:
    label: Bandage
    target: una venda
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: un antiséptico
    english: antiseptic
  thermometer:
    label: Thermometer
    target: un termómetro
    english: a thermometer
  nappies:
    label: Nappies
    target: pañales
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: toallitas de bebé
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: leche de fórmula
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: un chupete
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: tampones
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: compresas
    english: sanitary towels
  condoms:
    label: Condoms
    target: preservativos
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: una prueba de embarazo
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: crema solar
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: repelente de insectos
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: un cepillo de dientes
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: pasta de dientes
    english: toothpaste
  soap:
    label: Soap
    target: jabón
    english: soap
  shampoo:
    label: Shampoo
    target: champú
    english: shampoo
  deodorant:
    label: Deodorant
    target: desodorante
    english: deodorant
  razor:
    label: Razor
    target: una maquinilla de afeitar
    english: a razor
  tissues:
    label: Tissues
    target: pañuelos de papel
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: papel higiénico
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: líquido para lentillas
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: colirio
    english: eye drops
  earplugs:
    label: Earplugs
    target: tapones para los oídos
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: gel hidroalcohólico
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: una mascarilla
    english: a face mask
  fruit:
    label: Fruit
    target: fruta
    english: fruit
  vegetables:
    label: Vegetables
    target: verduras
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
    target: caldo de carne
    english: meat stock
  ice_cubes:
    label: Ice cubes
    target: cubitos de hielo
    english: ice cubes
  shower_gel:
    label: Shower gel
    target: gel de ducha
    english: shower gel
  laundry_detergent:
    label: Laundry detergent
    target: detergente para la ropa
    english: laundry detergent
  sweetener:
    label: Artificial sweetener
    target: edulcorante
    english: artificial sweetener
