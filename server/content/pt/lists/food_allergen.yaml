label: Food
picker: choice
default: peanuts
wordCategories: [food]
typed:
  target: a {text}
  english: '{text}'
items:
  apple:
    target: à maçã
    english: apples
  pear:
    target: à pera
    english: pears
  peach:
    target: ao pêssego
    english: peaches
  apricot:
    target: ao alperce
    english: apricots
  cherry:
    target: a cerejas
    english: cherries
  plum:
    target: a ameixas
    english: plums
  strawberry:
    target: a morangos
    english: strawberries
  raspberry:
    target: a framboesas
    english: raspberries
  grape:
    target: a uvas
    english: grapes
  orange:
    target: à laranja
    english: oranges
  lemon:
    target: ao limão
    english: lemon
  grapefruit:
    target: à toranja
    english: grapefruit
  citrus_fruit:
    target: a citrinos
    english: citrus fruit
  banana:
    target: à banana
    english: bananas
  kiwi:
    target: ao kiwi
    english: kiwi fruit
  mango:
    target: à manga
    english: mango
  pineapple:
    target: ao ananás
    english: pineapple
  melon:
    target: ao melão
    english: melon
  watermelon:
    target: à melancia
    english: watermelon
  fig:
    target: a figos
    english: figs
  raisin:
    target: a passas
    english: raisins
  coconut:
    target: ao coco
    english: coconut
  avocado:
    target: ao abacate
    english: avocado
  tomato:
    target: ao tomate
    english: tomatoes
  potato:
    target: à batata
    english: potatoes
  carrot:
    target: à cenoura
    english: carrots
  onion:
    target: à cebola
    english: onion
  garlic:
    target: ao alho
    english: garlic
  leek:
    target: ao alho-francês
    english: leeks
  sweet_pepper:
    target: a pimentos
    english: sweet peppers
  aubergine:
    target: à beringela
    english: aubergine
  courgette:
    target: à curgete
    english: courgette
  cucumber:
    target: ao pepino
    english: cucumber
  lettuce:
    target: à alface
    english: lettuce
  spinach:
    target: a espinafres
    english: spinach
  cabbage:
    target: à couve e ao repolho
    english: cabbage
  broccoli:
    target: a brócolos
    english: broccoli
  asparagus:
    target: a espargos
    english: asparagus
  beetroot:
    target: à beterraba
    english: beetroot
  pumpkin:
    target: à abóbora
    english: pumpkin
  yam:
    target: ao inhame
    english: yam
  celery:
    target: ao aipo
    english: celery
  mushroom:
    target: a cogumelos
    english: mushrooms
  olive:
    target: a azeitonas
    english: olives
  seaweed:
    target: a algas
    english: seaweed
  pulses:
    target: a leguminosas
    english: pulses
  bean:
    target: ao feijão
    english: beans
  broad_bean:
    target: a favas
    english: broad beans
  pea:
    target: a ervilhas
    english: peas
  chickpea:
    target: ao grão-de-bico
    english: chickpeas
  lentil:
    target: a lentilhas
    english: lentils
  soy:
    target: à soja
    english: soya
  soy_sauce:
    target: ao molho de soja
    english: soy sauce
  lupin:
    target: ao tremoço
    english: lupin
  peanuts:
    target: ao amendoim
    english: peanuts
  tree_nuts:
    target: a frutos de casca rija
    english: tree nuts
  almond:
    target: a amêndoas
    english: almonds
  hazelnut:
    target: a avelãs
    english: hazelnuts
  walnut:
    target: a nozes
    english: walnuts
  cashew:
    target: ao caju
    english: cashews
  pistachio:
    target: a pistácios
    english: pistachios
  pecan:
    target: à noz-pecã
    english: pecans
  brazil_nut:
    target: à castanha do Brasil
    english: Brazil nuts
  macadamia:
    target: à macadâmia
    english: macadamia nuts
  pine_nut:
    target: a pinhões
    english: pine nuts
  chestnut:
    target: a castanhas
    english: chestnuts
  sesame:
    target: ao sésamo
    english: sesame
  sunflower_seed:
    target: a sementes de girassol
    english: sunflower seeds
  poppy_seed:
    target: a sementes de papoila
    english: poppy seeds
  mustard:
    target: à mostarda
    english: mustard
  chilli:
    target: à malagueta e ao piripíri
    english: chilli
  black_pepper:
    target: à pimenta preta
    english: black pepper
  coriander:
    target: a coentros
    english: coriander
  parsley:
    target: à salsa
    english: parsley
  cinnamon:
    target: à canela
    english: cinnamon
  ginger:
    target: ao gengibre
    english: ginger
  salt:
    target: ao sal
    english: salt
  sugar:
    target: ao açúcar
    english: sugar
  gluten:
    target: ao glúten
    english: gluten
  wheat:
    target: ao trigo
    english: wheat
  barley:
    target: à cevada
    english: barley
  rye:
    target: ao centeio
    english: rye
  oats:
    target: à aveia
    english: oats
  buckwheat:
    target: ao trigo-sarraceno
    english: buckwheat
  maize:
    target: ao milho
    english: maize
  rice:
    target: ao arroz
    english: rice
  bread:
    target: ao pão
    english: bread
  yeast:
    target: à levedura e ao fermento de padeiro
    english: yeast
  meat:
    target: à carne
    english: meat
  pork:
    target: à carne de porco
    english: pork
  ham:
    target: ao fiambre e ao presunto
    english: ham
  bacon:
    target: ao bacon e ao toucinho
    english: bacon
  lard:
    target: à banha
    english: lard
  beef:
    target: à carne de vaca
    english: beef
  veal:
    target: à vitela
    english: veal
  lamb:
    target: ao borrego e ao cordeiro
    english: lamb
  chicken:
    target: ao frango e à galinha
    english: chicken
  duck:
    target: ao pato
    english: duck
  horse_meat:
    target: à carne de cavalo
    english: horse meat
  offal:
    target: a miudezas e vísceras
    english: offal
  gelatine:
    target: à gelatina
    english: gelatine
  fish:
    target: ao peixe
    english: fish
  salmon:
    target: ao salmão
    english: salmon
  tuna:
    target: ao atum
    english: tuna
  cod:
    target: ao bacalhau, fresco ou salgado
    english: cod
  mackerel:
    target: à cavala e à sarda
    english: mackerel
  anchovy:
    target: a anchovas e biqueirão
    english: anchovies
  fish_roe:
    target: a ovas de peixe
    english: fish roe
  shellfish:
    target: a marisco e moluscos
    english: shellfish
  prawn:
    target: a camarão e gambas
    english: prawns
  crab:
    target: a caranguejo, sapateira e santola
    english: crab
  lobster:
    target: a lagosta e lavagante
    english: lobster
  mussel:
    target: ao mexilhão
    english: mussels
  clam:
    target: a amêijoas e conquilhas
    english: clams
  oyster:
    target: a ostras
    english: oysters
  squid:
    target: a lulas e potas
    english: squid
  octopus:
    target: ao polvo
    english: octopus
  milk:
    target: ao leite
    english: milk
  cheese:
    target: ao queijo
    english: cheese
  butter:
    target: à manteiga
    english: butter
  cream:
    target: a natas
    english: cream
  yoghurt:
    target: ao iogurte
    english: yoghurt
  egg:
    target: ao ovo
    english: eggs
  mayonnaise:
    target: à maionese
    english: mayonnaise
  honey:
    target: ao mel
    english: honey
  chocolate:
    target: ao chocolate
    english: chocolate
  vinegar:
    target: ao vinagre
    english: vinegar
  sulphites:
    target: a sulfitos
    english: sulphites
  msg:
    target: ao glutamato monossódico
    english: MSG
  fruit:
    label: Fruit
    target: à fruta
    english: fruit
  olive_oil:
    label: Olive oil
    target: ao azeite
    english: olive oil
  tofu:
    label: Tofu
    target: ao tofu
    english: tofu
  fish_stock:
    label: Fish stock
    target: ao caldo de peixe
    english: fish stock
  meat_stock:
    label: Meat stock
    target: aos caldos de carne e de galinha
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: a adoçantes artificiais
    english: artificial sweeteners
