label: Food
picker: choice
default: milk
wordCategories: [food]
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
    target: třešně nebo višně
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
    target: citron
    english: lemon
  grapefruit:
    label: Grapefruit
    target: grapefruit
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
    target: cukrový meloun
    english: melon
  watermelon:
    label: Watermelon
    target: vodní meloun
    english: watermelon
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
    english: onion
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
    english: aubergine
  courgette:
    label: Courgette
    target: cuketu
    english: courgette
  cucumber:
    label: Cucumber
    target: okurku
    english: cucumber
  lettuce:
    label: Lettuce
    target: listový salát
    english: lettuce
  spinach:
    label: Spinach
    target: špenát
    english: spinach
  cabbage:
    label: Cabbage
    target: zelí nebo kapustu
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
  yam:
    label: Yam
    target: jamy
    english: yam
  celery:
    label: Celery
    target: celer
    english: celery
  mushroom:
    label: Mushrooms
    target: houby nebo žampiony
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
    target: hrách nebo hrášek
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
  lupin:
    label: Lupin
    target: vlčí bob
    english: lupin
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
  gluten:
    label: Gluten
    target: lepek
    english: gluten
  wheat:
    label: Wheat
    target: pšenici
    english: wheat
  barley:
    label: Barley
    target: ječmen
    english: barley
  rye:
    label: Rye
    target: žito
    english: rye
  oats:
    label: Oats
    target: oves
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
    target: chléb nebo pečivo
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
    target: slaninu nebo špek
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
    target: jehněčí nebo skopové maso
    english: lamb
  chicken:
    label: Chicken
    target: kuřecí maso
    english: chicken
  duck:
    label: Duck
    target: kachní maso
    english: duck
  horse_meat:
    label: Horse meat
    target: koňské maso
    english: horse meat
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
    target: ančovičky nebo sardele
    english: anchovies
  fish_roe:
    label: Fish roe
    target: jikry nebo kaviár
    english: fish roe
  shellfish:
    label: Shellfish
    target: korýše či měkkýše
    english: shellfish
  prawn:
    label: Prawns
    target: krevety
    english: prawns
  crab:
    label: Crab
    target: krabí maso
    english: crab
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
    target: smetanu nebo šlehačku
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
  sulphites:
    label: Sulphites
    target: siřičitany
    english: sulphites
  msg:
    target: glutaman sodný
    english: MSG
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
  fish_stock:
    label: Fish stock
    target: rybí vývar
    english: fish stock
  meat_stock:
    label: Meat stock
    target: masový vývar
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: umělé sladidlo
    english: artificial sweetener
