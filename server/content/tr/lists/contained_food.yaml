label: Food
picker: choice
default: milk
wordCategories: [food]
items:
  apple:
    label: Apples
    target: elma
    english: apples
  pear:
    label: Pears
    target: armut
    english: pears
  peach:
    label: Peaches
    target: şeftali
    english: peaches
  apricot:
    label: Apricots
    target: kayısı
    english: apricots
  cherry:
    label: Cherries
    target: kiraz veya vişne
    english: cherries
  plum:
    label: Plums
    target: erik
    english: plums
  strawberry:
    label: Strawberries
    target: çilek
    english: strawberries
  raspberry:
    label: Raspberries
    target: ahududu
    english: raspberries
  grape:
    label: Grapes
    target: üzüm
    english: grapes
  orange:
    label: Oranges
    target: portakal
    english: oranges
  lemon:
    label: Lemon
    target: limon
    english: lemon
  grapefruit:
    label: Grapefruit
    target: greyfurt
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: narenciye
    english: citrus fruit
  banana:
    label: Bananas
    target: muz
    english: bananas
  kiwi:
    label: Kiwi fruit
    target: kivi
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
    target: kavun
    english: melon
  watermelon:
    label: Watermelon
    target: karpuz
    english: watermelon
  fig:
    label: Figs
    target: incir
    english: figs
  raisin:
    label: Raisins
    target: kuru üzüm
    english: raisins
  coconut:
    label: Coconut
    target: Hindistan cevizi
    english: coconut
  avocado:
    label: Avocado
    target: avokado
    english: avocado
  tomato:
    label: Tomatoes
    target: domates
    english: tomatoes
  potato:
    label: Potatoes
    target: patates
    english: potatoes
  carrot:
    label: Carrots
    target: havuç
    english: carrots
  onion:
    label: Onion
    target: soğan
    english: onion
  garlic:
    label: Garlic
    target: sarımsak
    english: garlic
  leek:
    label: Leeks
    target: pırasa
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: tatlı biber
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: patlıcan
    english: aubergine
  courgette:
    label: Courgette
    target: kabak
    english: courgette
  cucumber:
    label: Cucumber
    target: salatalık
    english: cucumber
  lettuce:
    label: Lettuce
    target: marul
    english: lettuce
  spinach:
    label: Spinach
    target: ıspanak
    english: spinach
  cabbage:
    label: Cabbage
    target: lahana
    english: cabbage
  broccoli:
    label: Broccoli
    target: brokoli
    english: broccoli
  asparagus:
    label: Asparagus
    target: kuşkonmaz
    english: asparagus
  beetroot:
    label: Beetroot
    target: pancar
    english: beetroot
  pumpkin:
    label: Pumpkin
    target: bal kabağı
    english: pumpkin
  yam:
    label: Yam
    target: yam kökü
    english: yam
  celery:
    label: Celery
    target: kereviz
    english: celery
  mushroom:
    label: Mushrooms
    target: mantar
    english: mushrooms
  olive:
    label: Olives
    target: zeytin
    english: olives
  seaweed:
    label: Seaweed
    target: deniz yosunu
    english: seaweed
  pulses:
    label: Pulses
    target: baklagil
    english: pulses
  bean:
    label: Beans
    target: fasulye veya barbunya
    english: beans
  broad_bean:
    label: Broad beans
    target: bakla
    english: broad beans
  pea:
    label: Peas
    target: bezelye
    english: peas
  chickpea:
    label: Chickpeas
    target: nohut
    english: chickpeas
  lentil:
    label: Lentils
    target: mercimek
    english: lentils
  soy:
    label: Soya
    target: soya
    english: soya
  soy_sauce:
    label: Soy sauce
    target: soya sosu
    english: soy sauce
  lupin:
    label: Lupin
    target: acı bakla
    english: lupin
  peanuts:
    label: Peanuts
    target: yer fıstığı
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: sert kabuklu yemiş
    english: tree nuts
  almond:
    label: Almonds
    target: badem
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: fındık
    english: hazelnuts
  walnut:
    label: Walnuts
    target: ceviz
    english: walnuts
  cashew:
    label: Cashews
    target: kaju
    english: cashews
  pistachio:
    label: Pistachios
    target: Antep fıstığı
    english: pistachios
  pecan:
    label: Pecans
    target: pekan cevizi
    english: pecans
  brazil_nut:
    label: Brazil nuts
    target: Brezilya cevizi
    english: Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: makademya fındığı
    english: macadamia nuts
  pine_nut:
    label: Pine nuts
    target: çam fıstığı
    english: pine nuts
  chestnut:
    label: Chestnuts
    target: kestane
    english: chestnuts
  sesame:
    label: Sesame
    target: susam
    english: sesame
  sunflower_seed:
    label: Sunflower seeds
    target: ay çekirdeği
    english: sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: haşhaş tohumu veya ezmesi
    english: poppy seeds
  mustard:
    label: Mustard
    target: hardal
    english: mustard
  chilli:
    label: Chilli
    target: acı biber
    english: chilli
  black_pepper:
    label: Black pepper
    target: karabiber
    english: black pepper
  coriander:
    label: Coriander
    target: kişniş
    english: coriander
  parsley:
    label: Parsley
    target: maydanoz
    english: parsley
  cinnamon:
    label: Cinnamon
    target: tarçın
    english: cinnamon
  ginger:
    label: Ginger
    target: zencefil
    english: ginger
  salt:
    label: Salt
    target: tuz
    english: salt
  sugar:
    label: Sugar
    target: şeker
    english: sugar
  gluten:
    label: Gluten
    target: gluten
    english: gluten
  wheat:
    label: Wheat
    target: buğday
    english: wheat
  barley:
    label: Barley
    target: arpa
    english: barley
  rye:
    label: Rye
    target: çavdar
    english: rye
  oats:
    label: Oats
    target: yulaf
    english: oats
  buckwheat:
    label: Buckwheat
    target: karabuğday
    english: buckwheat
  maize:
    label: Maize
    target: mısır
    english: maize
  rice:
    label: Rice
    target: pirinç
    english: rice
  bread:
    label: Bread
    target: ekmek
    english: bread
  yeast:
    label: Yeast
    target: maya
    english: yeast
  meat:
    label: Meat
    target: kırmızı veya beyaz et
    english: meat
  pork:
    label: Pork
    target: domuz eti
    english: pork
  ham:
    label: Ham
    target: domuz jambonu
    english: ham
  bacon:
    label: Bacon
    target: domuz pastırması
    english: bacon
  lard:
    label: Lard
    target: domuz yağı
    english: lard
  beef:
    label: Beef
    target: dana veya sığır eti
    english: beef
  veal:
    label: Veal
    target: süt danası eti
    english: veal
  lamb:
    label: Lamb
    target: kuzu veya koyun eti
    english: lamb
  chicken:
    label: Chicken
    target: tavuk
    english: chicken
  duck:
    label: Duck
    target: ördek
    english: duck
  horse_meat:
    label: Horse meat
    target: at eti
    english: horse meat
  offal:
    label: Offal
    target: sakatat
    english: offal
  gelatine:
    label: Gelatine
    target: jelatin
    english: gelatine
  fish:
    label: Fish
    target: balık
    english: fish
  salmon:
    label: Salmon
    target: somon
    english: salmon
  tuna:
    label: Tuna
    target: ton balığı veya orkinos
    english: tuna
  cod:
    label: Cod
    target: morina
    english: cod
  mackerel:
    label: Mackerel
    target: uskumru veya kolyoz
    english: mackerel
  anchovy:
    label: Anchovies
    target: hamsi veya ançüez
    english: anchovies
  fish_roe:
    label: Fish roe
    target: balık yumurtası veya havyar
    english: fish roe
  shellfish:
    label: Shellfish
    target: kabuklu deniz ürünü veya yumuşakça
    english: shellfish
  prawn:
    label: Prawns
    target: karides
    english: prawns
  crab:
    label: Crab
    target: yengeç
    english: crab
  lobster:
    label: Lobster
    target: ıstakoz
    english: lobster
  mussel:
    label: Mussels
    target: midye
    english: mussels
  clam:
    label: Clams
    target: kum midyesi
    english: clams
  oyster:
    label: Oysters
    target: istiridye
    english: oysters
  squid:
    label: Squid
    target: kalamar
    english: squid
  octopus:
    label: Octopus
    target: ahtapot
    english: octopus
  milk:
    label: Milk
    target: süt
    english: milk
  cheese:
    label: Cheese
    target: peynir
    english: cheese
  butter:
    label: Butter
    target: tereyağı
    english: butter
  cream:
    label: Cream
    target: krema veya kaymak
    english: cream
  yoghurt:
    label: Yoghurt
    target: yoğurt
    english: yoghurt
  egg:
    label: Eggs
    target: yumurta
    english: eggs
  mayonnaise:
    label: Mayonnaise
    target: mayonez
    english: mayonnaise
  honey:
    label: Honey
    target: bal
    english: honey
  chocolate:
    label: Chocolate
    target: çikolata
    english: chocolate
  vinegar:
    label: Vinegar
    target: sirke
    english: vinegar
  sulphites:
    label: Sulphites
    target: sülfit
    english: sulphites
  msg:
    label: MSG
    target: monosodyum glutamat
    english: MSG
  fruit:
    label: Fruit
    target: meyve
    english: fruit
  vegetables:
    label: Vegetables
    target: sebze
    english: vegetables
  ice_cream:
    label: Ice cream
    target: dondurma
    english: ice cream
  pasta:
    label: Pasta
    target: makarna
    english: pasta
  biscuit:
    label: Biscuits
    target: bisküvi
    english: biscuits
  crisps:
    label: Crisps
    target: cips
    english: crisps
  olive_oil:
    label: Olive oil
    target: zeytinyağı
    english: olive oil
  jam:
    label: Jam
    target: reçel
    english: jam
  tofu:
    label: Tofu
    target: tofu
    english: tofu
  fish_stock:
    label: Fish stock
    target: balık suyu
    english: fish stock
  meat_stock:
    label: Meat stock
    target: et suyu
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: yapay tatlandırıcı
    english: artificial sweetener
