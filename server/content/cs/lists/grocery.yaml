label: Product
picker: choice
default: milk
wordCategories: [food, drink]
items:
  apple:
    label: Apples
    target: jablka
    english: apples
  pear:
    label: Pears
    target: hrušky
    english: pears
  peach:
    label: Peaches
    target: broskve
    english: peaches
  apricot:
    label: Apricots
    target: meruňky
    english: apricots
  cherry:
    label: Cherries
    target: třešně
    english: cherries
  plum:
    label: Plums
    target: švestky
    english: plums
  strawberry:
    label: Strawberries
    target: jahody
    english: strawberries
  raspberry:
    label: Raspberries
    target: maliny
    english: raspberries
  grape:
    label: Grapes
    target: hroznové víno
    english: grapes
  orange:
    label: Oranges
    target: pomeranče
    english: oranges
  lemon:
    label: Lemon
    target: citrony
    english: lemons
  grapefruit:
    label: Grapefruit
    target: grapefruity
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: citrusy
    english: citrus fruit
  banana:
    label: Bananas
    target: banány
    english: bananas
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
    target: ananas
    english: pineapple
  melon:
    label: Melon
    target: cukrové melouny
    english: melons
  watermelon:
    label: Watermelon
    target: vodní melouny
    english: watermelons
  fig:
    label: Figs
    target: fíky
    english: figs
  raisin:
    label: Raisins
    target: rozinky
    english: raisins
  coconut:
    label: Coconut
    target: kokos
    english: coconut
  avocado:
    label: Avocado
    target: avokádo
    english: avocado
  tomato:
    label: Tomatoes
    target: rajčata
    english: tomatoes
  potato:
    label: Potatoes
    target: brambory
    english: potatoes
  carrot:
    label: Carrots
    target: mrkev
    english: carrots
  onion:
    label: Onion
    target: cibuli
    english: onions
  garlic:
    label: Garlic
    target: česnek
    english: garlic
  leek:
    label: Leeks
    target: pórek
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: papriky
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: lilek
    english: aubergines
  courgette:
    label: Courgette
    target: cukety
    english: courgettes
  cucumber:
    label: Cucumber
    target: okurky
    english: cucumbers
  lettuce:
    label: Lettuce
    target: hlávkový salát
    english: lettuce
  spinach:
    label: Spinach
    target: špenát
    english: spinach
  cabbage:
    label: Cabbage
    target: zelí
    english: cabbage
  broccoli:
    label: Broccoli
    target: brokolici
    english: broccoli
  asparagus:
    label: Asparagus
    target: chřest
    english: asparagus
  beetroot:
    label: Beetroot
    target: červenou řepu
    english: beetroot
  pumpkin:
    label: Pumpkin
    target: dýni
    english: pumpkin
  celery:
    label: Celery
    target: celer
    english: celery
  mushroom:
    label: Mushrooms
    target: houby
    english: mushrooms
  olive:
    label: Olives
    target: olivy
    english: olives
  seaweed:
    label: Seaweed
    target: mořské řasy
    english: seaweed
  pulses:
    label: Pulses
    target: luštěniny
    english: pulses
  bean:
    label: Beans
    target: fazole
    english: beans
  broad_bean:
    label: Broad beans
    target: boby
    english: broad beans
  pea:
    label: Peas
    target: hrášek
    english: peas
  chickpea:
    label: Chickpeas
    target: cizrnu
    english: chickpeas
  lentil:
    label: Lentils
    target: čočku
    english: lentils
  soy:
    label: Soya
    target: sóju
    english: soya
  soy_sauce:
    label: Soy sauce
    target: sójovou omáčku
    english: soy sauce
  peanuts:
    label: Peanuts
    target: arašídy
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: ořechy
    english: tree nuts
  almond:
    label: Almonds
    target: mandle
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: lískové ořechy
    english: hazelnuts
  walnut:
    label: Walnuts
    target: vlašské ořechy
    english: walnuts
  cashew:
    label: Cashews
    target: kešu
    english: cashews
  pistachio:
    label: Pistachios
    target: pistácie
    english: pistachios
  pecan:
    label: Pecans
    target: pekanové ořechy
    english: pecans
  brazil_nut:
    target: para ořechy
    english: Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: makadamové ořechy
    english: macadamia nuts
  pine_nut:
    label: Pine nuts
    target: piniové oříšky
    english: pine nuts
  chestnut:
    label: Chestnuts
    target: jedlé kaštany
    english: chestnuts
  sesame:
    label: Sesame
    target: sezam
    english: sesame
  sunflower_seed:
    label: Sunflower seeds
    target: slunečnicová semínka
    english: sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: mák
    english: poppy seeds
  mustard:
    label: Mustard
    target: hořčici
    english: mustard
  chilli:
    label: Chilli
    target: chilli
    english: chilli
  black_pepper:
    label: Black pepper
    target: černý pepř
    english: black pepper
  coriander:
    label: Coriander
    target: koriandr
    english: coriander
  parsley:
    label: Parsley
    target: petržel
    english: parsley
  cinnamon:
    label: Cinnamon
    target: skořici
    english: cinnamon
  ginger:
    label: Ginger
    target: zázvor
    english: ginger
  salt:
    label: Salt
    target: sůl
    english: salt
  sugar:
    label: Sugar
    target: cukr
    english: sugar
  barley:
    label: Barley
    target: kroupy
    english: pearl barley
  oats:
    label: Oats
    target: ovesné vločky
    english: oats
  buckwheat:
    label: Buckwheat
    target: pohanku
    english: buckwheat
  maize:
    label: Maize
    target: kukuřici
    english: maize
  rice:
    label: Rice
    target: rýži
    english: rice
  bread:
    label: Bread
    target: chléb
    english: bread
  yeast:
    label: Yeast
    target: droždí
    english: yeast
  meat:
    label: Meat
    target: maso
    english: meat
  pork:
    label: Pork
    target: vepřové maso
    english: pork
  ham:
    label: Ham
    target: šunku
    english: ham
  bacon:
    label: Bacon
    target: slaninu
    english: bacon
  lard:
    label: Lard
    target: sádlo
    english: lard
  beef:
    label: Beef
    target: hovězí maso
    english: beef
  veal:
    label: Veal
    target: telecí maso
    english: veal
  lamb:
    label: Lamb
    target: jehněčí maso
    english: lamb
  chicken:
    label: Chicken
    target: kuřecí maso
    english: chicken
  duck:
    label: Duck
    target: kachní maso
    english: duck
  offal:
    label: Offal
    target: vnitřnosti
    english: offal
  gelatine:
    label: Gelatine
    target: želatinu
    english: gelatine
  fish:
    label: Fish
    target: ryby
    english: fish
  salmon:
    label: Salmon
    target: lososa
    english: salmon
  tuna:
    label: Tuna
    target: tuňáka
    english: tuna
  cod:
    label: Cod
    target: tresku
    english: cod
  mackerel:
    label: Mackerel
    target: makrelu
    english: mackerel
  anchovy:
    label: Anchovies
    target: ančovičky
    english: anchovies
  fish_roe:
    label: Fish roe
    target: jikry
    english: fish roe
  shellfish:
    label: Shellfish
    target: mořské plody
    english: seafood
  prawn:
    label: Prawns
    target: krevety
    english: prawns
  crab:
    label: Crab
    target: krabí maso
    english: crab meat
  lobster:
    label: Lobster
    target: humra
    english: lobster
  mussel:
    label: Mussels
    target: slávky
    english: mussels
  clam:
    label: Clams
    target: mušle
    english: clams
  oyster:
    label: Oysters
    target: ústřice
    english: oysters
  squid:
    label: Squid
    target: kalamáry
    english: squid
  octopus:
    label: Octopus
    target: chobotnici
    english: octopus
  milk:
    label: Milk
    target: mléko
    english: milk
  cheese:
    label: Cheese
    target: sýr
    english: cheese
  butter:
    label: Butter
    target: máslo
    english: butter
  cream:
    label: Cream
    target: smetanu
    english: cream
  yoghurt:
    label: Yoghurt
    target: jogurt
    english: yoghurt
  egg:
    label: Eggs
    target: vejce
    english: eggs
  mayonnaise:
    label: Mayonnaise
    target: majonézu
    english: mayonnaise
  honey:
    label: Honey
    target: med
    english: honey
  chocolate:
    label: Chocolate
    target: čokoládu
    english: chocolate
  vinegar:
    label: Vinegar
    target: ocet
    english: vinegar
  still_water:
    label: Still water
    target: neperlivou vodu
    english: still water
  sparkling_water:
    label: Sparkling water
    target: perlivou vodu
    english: sparkling water
  coffee:
    label: Coffee
    target: kávu
    english: coffee
  tea:
    label: Tea
    target: čaj
    english: tea
  herbal_tea:
    label: Herbal tea
    target: bylinkový čaj
    english: herbal tea
  hot_chocolate:
    label: Hot chocolate
    target: horkou čokoládu
    english: hot chocolate
  orange_juice:
    label: Orange juice
    target: pomerančový džus
    english: orange juice
  apple_juice:
    label: Apple juice
    target: jablečný džus
    english: apple juice
  cola:
    label: Cola
    target: kolu
    english: cola
  beer:
    label: Beer
    target: pivo
    english: beer
  red_wine:
    label: Red wine
    target: červené víno
    english: red wine
  white_wine:
    label: White wine
    target: bílé víno
    english: white wine
  fruit:
    label: Fruit
    target: ovoce
    english: fruit
  vegetables:
    label: Vegetables
    target: zeleninu
    english: vegetables
  ice_cream:
    label: Ice cream
    target: zmrzlinu
    english: ice cream
  pasta:
    label: Pasta
    target: těstoviny
    english: pasta
  biscuit:
    label: Biscuits
    target: sušenky
    english: biscuits
  crisps:
    label: Crisps
    target: brambůrky
    english: crisps
  olive_oil:
    label: Olive oil
    target: olivový olej
    english: olive oil
  jam:
    label: Jam
    target: džem
    english: jam
  tofu:
    label: Tofu
    target: tofu
    english: tofu
  ice_cubes:
    label: Ice cubes
    target: kostky ledu
    english: ice cubes
  sweetener:
    label: Artificial sweetener
    target: umělé sladidlo
    english: artificial sweetener
