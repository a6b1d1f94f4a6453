label: Item
picker: choice
default: milk
wordCategories: [food, drink]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    target: maçãs
    english: apples
  pear:
    target: peras
    english: pears
  peach:
    target: pêssegos
    english: peaches
  apricot:
    target: alperces
    english: apricots
  cherry:
    target: cerejas
    english: cherries
  plum:
    target: ameixas
    english: plums
  strawberry:
    target: morangos
    english: strawberries
  raspberry:
    target: framboesas
    english: raspberries
  grape:
    target: uvas
    english: grapes
  orange:
    target: laranjas
    english: oranges
  lemon:
    target: limões
    english: lemons
  grapefruit:
    target: toranja
    english: grapefruit
  citrus_fruit:
    target: citrinos
    english: citrus fruit
  banana:
    target: bananas
    english: bananas
  kiwi:
    target: kiwi
    english: kiwi fruit
  mango:
    target: manga
    english: mango
  pineapple:
    target: ananás
    english: pineapple
  melon:
    target: melão
    english: melon
  watermelon:
    target: melancia
    english: watermelon
  fig:
    target: figos
    english: figs
  raisin:
    target: passas
    english: raisins
  coconut:
    target: coco
    english: coconut
  avocado:
    target: abacate
    english: avocado
  tomato:
    target: tomate
    english: tomatoes
  potato:
    target: batatas
    english: potatoes
  carrot:
    target: cenouras
    english: carrots
  onion:
    target: cebolas
    english: onions
  garlic:
    target: alho
    english: garlic
  leek:
    target: alho-francês
    english: leeks
  sweet_pepper:
    target: pimentos
    english: sweet peppers
  aubergine:
    target: beringela
    english: aubergine
  courgette:
    target: curgete
    english: courgette
  cucumber:
    target: pepino
    english: cucumber
  lettuce:
    target: alface
    english: lettuce
  spinach:
    target: espinafres
    english: spinach
  cabbage:
    target: couve
    english: cabbage
  broccoli:
    target: brócolos
    english: broccoli
  asparagus:
    target: espargos
    english: asparagus
  beetroot:
    target: beterraba
    english: beetroot
  pumpkin:
    target: abóbora
    english: pumpkin
  yam:
    target: inhame
    english: yam
  celery:
    target: aipo
    english: celery
  mushroom:
    target: cogumelos
    english: mushrooms
  olive:
    target: azeitonas
    english: olives
  seaweed:
    target: algas
    english: seaweed
  pulses:
    target: leguminosas
    english: pulses
  bean:
    target: feijão
    english: beans
  broad_bean:
    target: favas
    english: broad beans
  pea:
    target: ervilhas
    english: peas
  chickpea:
    target: grão-de-bico
    english: chickpeas
  lentil:
    target: lentilhas
    english: lentils
  soy:
    target: soja
    english: soya
  soy_sauce:
    target: molho de soja
    english: soy sauce
  lupin:
    target: tremoços
    english: lupin beans
  peanuts:
    target: amendoins
    english: peanuts
  tree_nuts:
    target: frutos secos
    english: nuts
  almond:
    target: amêndoas
    english: almonds
  hazelnut:
    target: avelãs
    english: hazelnuts
  walnut:
    target: nozes
    english: walnuts
  cashew:
    target: caju
    english: cashews
  pistachio:
    target: pistácios
    english: pistachios
  pecan:
    target: noz-pecã
    english: pecans
  brazil_nut:
    target: castanha do Brasil
    english: Brazil nuts
  macadamia:
    target: macadâmia
    english: macadamia nuts
  pine_nut:
    target: pinhões
    english: pine nuts
  chestnut:
    target: castanhas
    english: chestnuts
  sesame:
    target: sementes de sésamo
    english: sesame seeds
  sunflower_seed:
    target: sementes de girassol
    english: sunflower seeds
  poppy_seed:
    target: sementes de papoila
    english: poppy seeds
  mustard:
    target: mostarda
    english: mustard
  chilli:
    target: malagueta
    english: chilli
  black_pepper:
    target: pimenta preta
    english: black pepper
  coriander:
    target: coentros
    english: coriander
  parsley:
    target: salsa
    english: parsley
  cinnamon:
    target: canela
    english: cinnamon
  ginger:
    target: gengibre
    english: ginger
  salt:
    target: sal
    english: salt
  sugar:
    target: açúcar
    english: sugar
  barley:
    target: cevada
    english: barley
  oats:
    target: aveia
    english: oats
  buckwheat:
    target: trigo-sarraceno
    english: buckwheat
  maize:
    target: milho
    english: maize
  rice:
    target: arroz
    english: rice
  bread:
    target: pão
    english: bread
  yeast:
    target: fermento de padeiro
    english: yeast
  meat:
    target: carne
    english: meat
  pork:
    target: carne de porco
    english: pork
  ham:
    target: fiambre
    english: ham
  bacon:
    target: bacon
    english: bacon
  lard:
    target: banha
    english: lard
  beef:
    target: carne de vaca
    english: beef
  veal:
    target: vitela
    english: veal
  lamb:
    target: borrego
    english: lamb
  chicken:
    target: frango
    english: chicken
  duck:
    target: pato
    english: duck
  horse_meat:
    target: carne de cavalo
    english: horse meat
  offal:
    target: miudezas
    english: offal
  gelatine:
    target: gelatina
    english: gelatine
  fish:
    target: peixe
    english: fish
  salmon:
    target: salmão
    english: salmon
  tuna:
    target: atum
    english: tuna
  cod:
    target: bacalhau
    english: cod
  mackerel:
    target: cavala
    english: mackerel
  anchovy:
    target: anchovas
    english: anchovies
  fish_roe:
    target: ovas de peixe
    english: fish roe
  shellfish:
    target: marisco
    english: shellfish
  prawn:
    target: camarão
    english: prawns
  crab:
    target: caranguejo
    english: crab
  lobster:
    target: lagosta
    english: lobster
  mussel:
    target: mexilhão
    english: mussels
  clam:
    target: amêijoas
    english: clams
  oyster:
    target: ostras
    english: oysters
  squid:
    target: lulas
    english: squid
  octopus:
    target: polvo
    english: octopus
  milk:
    target: leite
    english: milk
  cheese:
    target: queijo
    english: cheese
  butter:
    target: manteiga
    english: butter
  cream:
    target: natas
    english: cream
  yoghurt:
    target: iogurte
    english: yoghurt
  egg:
    target: ovos
    english: eggs
  mayonnaise:
    target: maionese
    english: mayonnaise
  honey:
    target: mel
    english: honey
  chocolate:
    target: chocolate
    english: chocolate
  vinegar:
    target: vinagre
    english: vinegar
  still_water:
    target: água sem gás
    english: still water
  sparkling_water:
    target: água com gás
    english: sparkling water
  coffee:
    target: café
    english: coffee
  tea:
    target: chá
    english: tea
  herbal_tea:
    target: chá de ervas
    english: herbal tea
  hot_chocolate:
    target: chocolate quente
    english: hot chocolate
  orange_juice:
    target: sumo de laranja
    english: orange juice
  apple_juice:
    target: sumo de maçã
    english: apple juice
  beer:
    target: cerveja
    english: beer
  red_wine:
    target: vinho tinto
    english: red wine
  white_wine:
    target: vinho branco
    english: white wine
  fruit:
    label: Fruit
    target: fruta
    english: fruit
  vegetables:
    label: Vegetables
    target: legumes
    english: vegetables
  ice_cream:
    label: Ice cream
    target: gelados
    english: ice cream
  pasta:
    label: Pasta
    target: massa
    english: pasta
  biscuit:
    label: Biscuits
    target: bolachas
    english: biscuits
  crisps:
    label: Crisps
    target: batatas fritas de pacote
    english: crisps
  olive_oil:
    label: Olive oil
    target: azeite
    english: olive oil
  jam:
    label: Jam
    target: compota
    english: jam
  tofu:
    label: Tofu
    target: tofu
    english: tofu
  fish_stock:
    label: Fish stock
    target: caldo de peixe
    english: fish stock
  meat_stock:
    label: Meat stock
    target: caldo de carne
    english: meat stock
  ice_cubes:
    label: Ice cubes
    target: cubos de gelo
    english: ice cubes
  sweetener:
    label: Artificial sweetener
    target: adoçante
    english: artificial sweetener
