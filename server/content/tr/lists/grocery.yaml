label: Item
picker: choice
default: milk
wordCategories: [food, drink]
items:
  apple:
    target: elma
    english: apples
  pear:
    target: armut
    english: pears
  peach:
    target: şeftali
    english: peaches
  apricot:
    target: kayısı
    english: apricots
  cherry:
    target: kiraz
    english: cherries
  plum:
    target: erik
    english: plums
  strawberry:
    target: çilek
    english: strawberries
  raspberry:
    target: ahududu
    english: raspberries
  grape:
    target: üzüm
    english: grapes
  orange:
    target: portakal
    english: oranges
  lemon:
    target: limon
    english: lemons
  grapefruit:
    target: greyfurt
    english: grapefruit
  citrus_fruit:
    target: narenciye
    english: citrus fruit
  banana:
    target: muz
    english: bananas
  kiwi:
    target: kivi
    english: kiwi fruit
  mango:
    target: mango
    english: mango
  pineapple:
    target: ananas
    english: pineapple
  melon:
    target: kavun
    english: melon
  watermelon:
    target: karpuz
    english: watermelon
  fig:
    target: incir
    english: figs
  raisin:
    target: kuru üzüm
    english: raisins
  coconut:
    target: Hindistan cevizi
    english: coconut
  avocado:
    target: avokado
    english: avocado
  tomato:
    target: domates
    english: tomatoes
  potato:
    target: patates
    english: potatoes
  carrot:
    target: havuç
    english: carrots
  onion:
    target: soğan
    english: onions
  garlic:
    target: sarımsak
    english: garlic
  leek:
    target: pırasa
    english: leeks
  sweet_pepper:
    target: tatlı biber
    english: sweet peppers
  aubergine:
    target: patlıcan
    english: aubergine
  courgette:
    target: kabak
    english: courgette
  cucumber:
    target: salatalık
    english: cucumber
  lettuce:
    target: marul
    english: lettuce
  spinach:
    target: ıspanak
    english: spinach
  cabbage:
    target: lahana
    english: cabbage
  broccoli:
    target: brokoli
    english: broccoli
  asparagus:
    target: kuşkonmaz
    english: asparagus
  beetroot:
    target: pancar
    english: beetroot
  pumpkin:
    target: bal kabağı
    english: pumpkin
  celery:
    target: kereviz
    english: celery
  mushroom:
    target: mantar
    english: mushrooms
  olive:
    target: zeytin
    english: olives
  seaweed:
    target: deniz yosunu
    english: seaweed
  pulses:
    target: baklagil
    english: pulses
  bean:
    target: fasulye
    english: beans
  broad_bean:
    target: bakla
    english: broad beans
  pea:
    target: bezelye
    english: peas
  chickpea:
    target: nohut
    english: chickpeas
  lentil:
    target: mercimek
    english: lentils
  soy_sauce:
    target: soya sosu
    english: soy sauce
  peanuts:
    target: yer fıstığı
    english: peanuts
  tree_nuts:
    target: sert kabuklu yemiş
    english: tree nuts
  almond:
    target: badem
    english: almonds
  hazelnut:
    target: fındık
    english: hazelnuts
  walnut:
    target: ceviz
    english: walnuts
  cashew:
    target: kaju
    english: cashews
  pistachio:
    target: Antep fıstığı
    english: pistachios
  pecan:
    target: pekan cevizi
    english: pecans
  brazil_nut:
    target: Brezilya cevizi
    english: Brazil nuts
  macadamia:
    target: makademya fındığı
    english: macadamia nuts
  pine_nut:
    target: çam fıstığı
    english: pine nuts
  chestnut:
    target: kestane
    english: chestnuts
  sesame:
    target: susam
    english: sesame
  sunflower_seed:
    target: ay çekirdeği
    english: sunflower seeds
  poppy_seed:
    target: haşhaş tohumu
    english: poppy seeds
  mustard:
    target: hardal
    english: mustard
  chilli:
    target: acı biber
    english: chilli
  black_pepper:
    target: karabiber
    english: black pepper
  coriander:
    target: kişniş
    english: coriander
  parsley:
    target: maydanoz
    english: parsley
  cinnamon:
    target: tarçın
    english: cinnamon
  ginger:
    target: zencefil
    english: ginger
  salt:
    target: tuz
    english: salt
  sugar:
    target: şeker
    english: sugar
  wheat:
    target: buğday
    english: wheat
  barley:
    target: arpa
    english: barley
  rye:
    target: çavdar
    english: rye
  oats:
    target: yulaf
    english: oats
  buckwheat:
    target: karabuğday
    english: buckwheat
  maize:
    target: mısır
    english: maize
  rice:
    target: pirinç
    english: rice
  bread:
    target: ekmek
    english: bread
  yeast:
    target: maya
    english: yeast
  meat:
    target: et
    english: meat
  pork:
    target: domuz eti
    english: pork
  ham:
    target: domuz jambonu
    english: ham
  bacon:
    target: domuz pastırması
    english: bacon
  beef:
    target: dana eti
    english: beef
  veal:
    target: süt danası eti
    english: veal
  lamb:
    target: kuzu eti
    english: lamb
  chicken:
    target: tavuk
    english: chicken
  duck:
    target: ördek
    english: duck
  offal:
    target: sakatat
    english: offal
  gelatine:
    target: jelatin
    english: gelatine
  fish:
    target: balık
    english: fish
  salmon:
    target: somon
    english: salmon
  tuna:
    target: ton balığı
    english: tuna
  cod:
    target: morina
    english: cod
  mackerel:
    target: uskumru
    english: mackerel
  anchovy:
    target: hamsi
    english: anchovies
  fish_roe:
    target: balık yumurtası
    english: fish roe
  shellfish:
    target: kabuklu deniz ürünü
    english: shellfish
  prawn:
    target: karides
    english: prawns
  crab:
    target: yengeç
    english: crab
  lobster:
    target: ıstakoz
    english: lobster
  mussel:
    target: midye
    english: mussels
  clam:
    target: kum midyesi
    english: clams
  oyster:
    target: istiridye
    english: oysters
  squid:
    target: kalamar
    english: squid
  octopus:
    target: ahtapot
    english: octopus
  milk:
    target: süt
    english: milk
  cheese:
    target: peynir
    english: cheese
  butter:
    target: tereyağı
    english: butter
  cream:
    target: krema
    english: cream
  yoghurt:
    target: yoğurt
    english: yoghurt
  egg:
    target: yumurta
    english: eggs
  mayonnaise:
    target: mayonez
    english: mayonnaise
  honey:
    target: bal
    english: honey
  chocolate:
    target: çikolata
    english: chocolate
  vinegar:
    target: sirke
    english: vinegar
  still_water:
    target: su
    english: still water
  sparkling_water:
    target: maden suyu
    english: sparkling water
  coffee:
    target: kahve
    english: coffee
  tea:
    target: çay
    english: tea
  herbal_tea:
    target: bitki çayı
    english: herbal tea
  hot_chocolate:
    target: sıcak çikolata
    english: hot chocolate
  orange_juice:
    target: portakal suyu
    english: orange juice
  apple_juice:
    target: elma suyu
    english: apple juice
  cola:
    target: kola
    english: cola
  beer:
    target: bira
    english: beer
  red_wine:
    target: kırmızı şarap
    english: red wine
  white_wine:
    target: beyaz şarap
    english: white wine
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
  meat_stock:
    label: Meat stock
    target: et suyu
    english: meat stock
  ice_cubes:
    label: Ice cubes
    target: buz
    english: ice cubes
  sweetener:
    target: yapay tatlandırıcı
    english: artificial sweetener
