label: Food
picker: choice
default: milk
wordCategories: [food, drink]
typed:
  target: '{text}'
  english: '{text}'
items:
  apple:
    target: appels
    english: apples
  pear:
    target: peren
    english: pears
  peach:
    target: perziken
    english: peaches
  apricot:
    target: abrikozen
    english: apricots
  cherry:
    target: kersen
    english: cherries
  plum:
    target: pruimen
    english: plums
  strawberry:
    target: aardbeien
    english: strawberries
  raspberry:
    target: frambozen
    english: raspberries
  grape:
    target: druiven
    english: grapes
  orange:
    target: sinaasappels
    english: oranges
  lemon:
    target: citroen
    english: lemon
  grapefruit:
    target: grapefruit
    english: grapefruit
  citrus_fruit:
    target: citrusvruchten
    english: citrus fruit
  banana:
    target: bananen
    english: bananas
  kiwi:
    target: kiwi
    english: kiwi fruit
  mango:
    target: mango
    english: mango
  pineapple:
    target: ananas
    english: pineapple
  melon:
    target: meloen
    english: melon
  watermelon:
    target: watermeloen
    english: watermelon
  fig:
    target: vijgen
    english: figs
  raisin:
    target: rozijnen
    english: raisins
  coconut:
    target: kokos
    english: coconut
  avocado:
    target: avocado
    english: avocado
  tomato:
    target: tomaten
    english: tomatoes
  potato:
    target: aardappelen
    english: potatoes
  carrot:
    target: wortels
    english: carrots
  onion:
    target: ui
    english: onion
  garlic:
    target: knoflook
    english: garlic
  leek:
    target: prei
    english: leeks
  sweet_pepper:
    target: paprika
    english: sweet peppers
  aubergine:
    target: aubergine
    english: aubergine
  courgette:
    target: courgette
    english: courgette
  cucumber:
    target: komkommer
    english: cucumber
  lettuce:
    target: sla
    english: lettuce
  spinach:
    target: spinazie
    english: spinach
  cabbage:
    target: kool
    english: cabbage
  broccoli:
    target: broccoli
    english: broccoli
  asparagus:
    target: asperges
    english: asparagus
  beetroot:
    target: rode biet
    english: beetroot
  pumpkin:
    target: pompoen
    english: pumpkin
  yam:
    target: yam
    english: yam
  celery:
    target: selderij
    english: celery
  mushroom:
    target: paddenstoelen
    english: mushrooms
  olive:
    target: olijven
    english: olives
  seaweed:
    target: zeewier
    english: seaweed
  pulses:
    target: peulvruchten
    english: pulses
  bean:
    target: bonen
    english: beans
  broad_bean:
    target: tuinbonen
    english: broad beans
  pea:
    target: erwten
    english: peas
  chickpea:
    target: kikkererwten
    english: chickpeas
  lentil:
    target: linzen
    english: lentils
  soy:
    target: soja
    english: soya
  soy_sauce:
    target: sojasaus
    english: soy sauce
  peanuts:
    target: pinda’s
    english: peanuts
  tree_nuts:
    target: noten
    english: tree nuts
  almond:
    target: amandelen
    english: almonds
  hazelnut:
    target: hazelnoten
    english: hazelnuts
  walnut:
    target: walnoten
    english: walnuts
  cashew:
    target: cashewnoten
    english: cashews
  pistachio:
    target: pistachenoten
    english: pistachios
  pecan:
    target: pecannoten
    english: pecans
  brazil_nut:
    target: paranoten
    english: Brazil nuts
  macadamia:
    target: macadamianoten
    english: macadamia nuts
  pine_nut:
    target: pijnboompitten
    english: pine nuts
  chestnut:
    target: kastanjes
    english: chestnuts
  sesame:
    target: sesam
    english: sesame
  sunflower_seed:
    target: zonnebloempitten
    english: sunflower seeds
  poppy_seed:
    target: maanzaad
    english: poppy seeds
  mustard:
    target: mosterd
    english: mustard
  chilli:
    target: chilipeper
    english: chilli
  black_pepper:
    target: zwarte peper
    english: black pepper
  coriander:
    target: koriander
    english: coriander
  parsley:
    target: peterselie
    english: parsley
  cinnamon:
    target: kaneel
    english: cinnamon
  ginger:
    target: gember
    english: ginger
  salt:
    target: zout
    english: salt
  sugar:
    target: suiker
    english: sugar
  wheat:
    target: tarwe
    english: wheat
  barley:
    target: gerst
    english: barley
  rye:
    target: rogge
    english: rye
  oats:
    target: haver
    english: oats
  buckwheat:
    target: boekweit
    english: buckwheat
  maize:
    target: mais
    english: maize
  rice:
    target: rijst
    english: rice
  bread:
    target: brood
    english: bread
  yeast:
    target: gist
    english: yeast
  meat:
    target: vlees
    english: meat
  pork:
    target: varkensvlees
    english: pork
  ham:
    target: ham
    english: ham
  bacon:
    target: spek
    english: bacon
  lard:
    target: reuzel
    english: lard
  beef:
    target: rundvlees
    english: beef
  veal:
    target: kalfsvlees
    english: veal
  lamb:
    target: lamsvlees
    english: lamb
  chicken:
    target: kip
    english: chicken
  duck:
    target: eend
    english: duck
  horse_meat:
    target: paardenvlees
    english: horse meat
  offal:
    target: orgaanvlees
    english: offal
  gelatine:
    target: gelatine
    english: gelatine
  fish:
    target: vis
    english: fish
  salmon:
    target: zalm
    english: salmon
  tuna:
    target: tonijn
    english: tuna
  cod:
    target: kabeljauw
    english: cod
  mackerel:
    target: makreel
    english: mackerel
  anchovy:
    target: ansjovis
    english: anchovies
  fish_roe:
    target: viskuit
    english: fish roe
  shellfish:
    target: schaaldieren en weekdieren
    english: shellfish
  prawn:
    target: garnalen
    english: prawns
  crab:
    target: krab
    english: crab
  lobster:
    target: kreeft
    english: lobster
  mussel:
    target: mosselen
    english: mussels
  clam:
    target: venusschelpen
    english: clams
  oyster:
    target: oesters
    english: oysters
  squid:
    target: inktvis
    english: squid
  octopus:
    target: octopus
    english: octopus
  milk:
    target: melk
    english: milk
  cheese:
    target: kaas
    english: cheese
  butter:
    target: boter
    english: butter
  cream:
    target: room
    english: cream
  yoghurt:
    target: yoghurt
    english: yoghurt
  egg:
    target: eieren
    english: eggs
  mayonnaise:
    target: mayonaise
    english: mayonnaise
  honey:
    target: honing
    english: honey
  chocolate:
    target: chocolade
    english: chocolate
  vinegar:
    target: azijn
    english: vinegar
  still_water:
    target: plat water
    english: still water
  sparkling_water:
    target: bruiswater
    english: sparkling water
  coffee:
    target: koffie
    english: coffee
  tea:
    target: thee
    english: tea
  herbal_tea:
    target: kruidenthee
    english: herbal tea
  hot_chocolate:
    target: warme chocolademelk
    english: hot chocolate
  orange_juice:
    target: sinaasappelsap
    english: orange juice
  apple_juice:
    target: appelsap
    english: apple juice
  cola:
    target: cola
    english: cola
  beer:
    target: bier
    english: beer
  red_wine:
    target: rode wijn
    english: red wine
  white_wine:
    target: witte wijn
    english: white wine
  fruit:
    target: fruit
    english: fruit
  vegetables:
    target: groente
    english: vegetables
  ice_cream:
    target: roomijs
    english: ice cream
  pasta:
    target: pasta
    english: pasta
  biscuit:
    target: koekjes
    english: biscuits
  crisps:
    target: chips
    english: crisps
  olive_oil:
    target: olijfolie
    english: olive oil
  jam:
    target: jam
    english: jam
  tofu:
    target: tofu
    english: tofu
  fish_stock:
    target: visbouillon
    english: fish stock
  meat_stock:
    target: vleesbouillon
    english: meat stock
  ice_cubes:
    target: ijsblokjes
    english: ice cubes
  sweetener:
    target: zoetstof
    english: artificial sweetener
