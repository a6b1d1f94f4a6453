label: Food
picker: choice
default: pork
wordCategories: [food]
items:
  almond:
    target: d’amandes
    pronunciation: dah-mahnd
    english: almonds
  anchovy:
    target: d’anchois
    pronunciation: dahn-shwah
    english: anchovies
  apple:
    target: de pommes
    pronunciation: duh pom
    english: apples
  apricot:
    target: d’abricots
    pronunciation: dah-bree-koh
    english: apricots
  asparagus:
    target: d’asperges
    pronunciation: dahs-pehrzh
    english: asparagus
  aubergine:
    target: d’aubergine
    pronunciation: doh-behr-zheen
    english: aubergine
  avocado:
    target: d’avocat
    pronunciation: dah-voh-kah
    english: avocado
  bacon:
    target: de bacon, de lard ni de lardons
    pronunciation: duh bay-kon, duh lahr nee duh lahr-dohn
    english: bacon
  banana:
    target: de bananes
    pronunciation: duh bah-nahnn
    english: bananas
  barley:
    target: d’orge
    pronunciation: dorzh
    english: barley
  bean:
    target: de haricots
    pronunciation: duh ah-ree-koh
    english: beans
  beef:
    target: de bœuf
    pronunciation: duh buhf
    english: beef
  beetroot:
    target: de betterave
    pronunciation: duh beht-rahv
    english: beetroot
  black_pepper:
    target: de poivre
    pronunciation: duh pwahvr
    english: black pepper
  brazil_nut:
    target: de noix du Brésil
    pronunciation: duh nwah dew bray-zeel
    english: Brazil nuts
  bread:
    target: de pain
    pronunciation: duh pan
    english: bread
  broad_bean:
    target: de fèves
    pronunciation: duh fehv
    english: broad beans
  broccoli:
    target: de brocoli
    pronunciation: duh broh-koh-lee
    english: broccoli
  buckwheat:
    target: de sarrasin
    pronunciation: duh sah-rah-zan
    english: buckwheat
  butter:
    target: de beurre
    pronunciation: duh buhr
    english: butter
  cabbage:
    target: de chou
    pronunciation: duh shoo
    english: cabbage
  carrot:
    target: de carottes
    pronunciation: duh kah-rot
    english: carrots
  cashew:
    target: de noix de cajou
    pronunciation: duh nwah duh kah-zhoo
    english: cashews
  celery:
    target: de céleri
    pronunciation: duh sehl-ree
    english: celery
  cheese:
    target: de fromage
    pronunciation: duh froh-mahzh
    english: cheese
  cherry:
    target: de cerises
    pronunciation: duh suh-reez
    english: cherries
  chestnut:
    target: de châtaignes ni de marrons
    pronunciation: duh shah-tehny nee duh mah-rohn
    english: chestnuts
  chicken:
    target: de poulet
    pronunciation: duh poo-leh
    english: chicken
  chickpea:
    target: de pois chiches
    pronunciation: duh pwah sheesh
    english: chickpeas
  chilli:
    target: de piment
    pronunciation: duh pee-mahn
    english: chilli
  chocolate:
    target: de chocolat
    pronunciation: duh shoh-koh-lah
    english: chocolate
  cinnamon:
    target: de cannelle
    pronunciation: duh kah-nehl
    english: cinnamon
  citrus_fruit:
    target: d’agrumes
    pronunciation: dah-grewm
    english: citrus fruit
  clam:
    target: de palourdes, de praires ni de coques
    pronunciation: duh pah-loord, duh prehr nee duh kok
    english: clams
  coconut:
    target: de noix de coco
    pronunciation: duh nwah duh koh-koh
    english: coconut
  cod:
    target: de cabillaud ni de morue
    pronunciation: duh kah-bee-yoh nee duh moh-rew
    english: cod
  coriander:
    target: de coriandre
    pronunciation: duh koh-ryahndr
    english: coriander
  courgette:
    target: de courgette
    pronunciation: duh koor-zheht
    english: courgette
  crab:
    target: de crabe
    pronunciation: duh krahb
    english: crab
  cream:
    target: de crème
    pronunciation: duh krehm
    english: cream
  cucumber:
    target: de concombre
    pronunciation: duh kohn-kohnbr
    english: cucumber
  duck:
    target: de canard
    pronunciation: duh kah-nahr
    english: duck
  egg:
    target: d’œufs
    pronunciation: duh
    english: eggs
  fig:
    target: de figues
    pronunciation: duh feeg
    english: figs
  fish:
    target: de poisson
    pronunciation: duh pwah-sohn
    english: fish
  fish_roe:
    target: d’œufs de poisson
    pronunciation: duh duh pwah-sohn
    english: fish roe
  garlic:
    target: d’ail
    pronunciation: dahy
    english: garlic
  gelatine:
    target: de gélatine
    pronunciation: duh zhay-lah-teen
    english: gelatine
  ginger:
    target: de gingembre
    pronunciation: duh zhan-zhahnbr
    english: ginger
  gluten:
    target: de gluten
    pronunciation: duh glew-tehn
    english: gluten
  grapefruit:
    target: de pamplemousse
    pronunciation: duh pahn-pluh-moos
    english: grapefruit
  grape:
    target: de raisin
    pronunciation: duh reh-zan
    english: grapes
  ham:
    target: de jambon
    pronunciation: duh zhahn-bohn
    english: ham
  hazelnut:
    target: de noisettes
    pronunciation: duh nwah-zeht
    english: hazelnuts
  honey:
    target: de miel
    pronunciation: duh myehl
    english: honey
  horse_meat:
    target: de viande de cheval
    pronunciation: duh vyahnd duh shuh-vahl
    english: horse meat
  kiwi:
    target: de kiwi
    pronunciation: duh kee-wee
    english: kiwi fruit
  lamb:
    target: d’agneau ni de mouton
    pronunciation: dah-nyoh nee duh moo-tohn
    english: lamb
  lard:
    target: de saindoux
    pronunciation: duh san-doo
    english: lard
  leek:
    target: de poireaux
    pronunciation: duh pwah-roh
    english: leeks
  lemon:
    target: de citron
    pronunciation: duh see-trohn
    english: lemon
  lentil:
    target: de lentilles
    pronunciation: duh lahn-teey
    english: lentils
  lettuce:
    target: de laitue
    pronunciation: duh leh-tew
    english: lettuce
  lobster:
    target: de homard ni de langouste
    pronunciation: duh oh-mahr nee duh lahn-goost
    english: lobster
  lupin:
    target: de lupin
    pronunciation: duh lew-pan
    english: lupin
  macadamia:
    target: de noix de macadamia
    pronunciation: duh nwah duh mah-kah-dah-myah
    english: macadamia nuts
  mackerel:
    target: de maquereau
    pronunciation: duh mahk-roh
    english: mackerel
  maize:
    target: de maïs
    pronunciation: duh mah-ees
    english: maize
  mango:
    target: de mangue
    pronunciation: duh mahng
    english: mango
  mayonnaise:
    target: de mayonnaise
    pronunciation: duh mah-yoh-nehz
    english: mayonnaise
  meat:
    target: de viande
    pronunciation: duh vyahnd
    english: meat
  melon:
    target: de melon
    pronunciation: duh muh-lohn
    english: melon
  milk:
    target: de lait
    pronunciation: duh leh
    english: milk
  msg:
    target: de glutamate
    pronunciation: duh glew-tah-maht
    english: MSG
  mushroom:
    target: de champignons
    pronunciation: duh shahn-pee-nyohn
    english: mushrooms
  mussel:
    target: de moules
    pronunciation: duh mool
    english: mussels
  mustard:
    target: de moutarde
    pronunciation: duh moo-tahrd
    english: mustard
  oats:
    target: d’avoine
    pronunciation: dah-vwahnn
    english: oats
  octopus:
    target: de poulpe
    pronunciation: duh poolp
    english: octopus
  offal:
    target: d’abats
    pronunciation: dah-bah
    english: offal
  olive:
    target: d’olives
    pronunciation: doh-leev
    english: olives
  onion:
    target: d’oignon
    pronunciation: doh-nyohn
    english: onion
  orange:
    target: d’oranges
    pronunciation: doh-rahnzh
    english: oranges
  oyster:
    target: d’huîtres
    pronunciation: dweetr
    english: oysters
  parsley:
    target: de persil
    pronunciation: duh pehr-see
    english: parsley
  peach:
    target: de pêches
    pronunciation: duh pehsh
    english: peaches
  peanuts:
    target: de cacahuètes ni d’arachide
    pronunciation: duh kah-kah-weht nee dah-rah-sheed
    english: peanuts
  pear:
    target: de poires
    pronunciation: duh pwahr
    english: pears
  pea:
    target: de petits pois ni de pois cassés
    pronunciation: duh puh-tee pwah nee duh pwah kah-say
    english: peas
  pecan:
    target: de noix de pécan
    pronunciation: duh nwah duh pay-kahn
    english: pecans
  pine_nut:
    target: de pignons de pin
    pronunciation: duh pee-nyohn duh pan
    english: pine nuts
  pineapple:
    target: d’ananas
    pronunciation: dah-nah-nahs
    english: pineapple
  pistachio:
    target: de pistaches
    pronunciation: duh pees-tahsh
    english: pistachios
  plum:
    target: de prunes ni de pruneaux
    pronunciation: duh prewn nee duh prew-noh
    english: plums
  poppy_seed:
    target: de graines de pavot
    pronunciation: duh grehn duh pah-voh
    english: poppy seeds
  pork:
    target: de porc
    pronunciation: duh por
    english: pork
  potato:
    target: de pommes de terre
    pronunciation: duh pom duh tehr
    english: potatoes
  prawn:
    target: de crevettes ni de gambas
    pronunciation: duh kruh-veht nee duh gahn-bahs
    english: prawns
  pulses:
    target: de légumineuses
    pronunciation: duh lay-gew-mee-nuhz
    english: pulses
  pumpkin:
    target: de potiron ni d’autres courges
    pronunciation: duh poh-tee-rohn nee dohtr koorzh
    english: pumpkin
  raisin:
    target: de raisins secs
    pronunciation: duh reh-zan sehk
    english: raisins
  raspberry:
    target: de framboises
    pronunciation: duh frahn-bwahz
    english: raspberries
  rice:
    target: de riz
    pronunciation: duh ree
    english: rice
  rye:
    target: de seigle
    pronunciation: duh sehgl
    english: rye
  salmon:
    target: de saumon
    pronunciation: duh soh-mohn
    english: salmon
  salt:
    target: de sel
    pronunciation: duh sehl
    english: salt
  seaweed:
    target: d’algues
    pronunciation: dahlg
    english: seaweed
  sesame:
    target: de sésame
    pronunciation: duh say-zahm
    english: sesame
  shellfish:
    target: de crustacés ni de mollusques
    pronunciation: duh krews-tah-say nee duh moh-lewsk
    english: shellfish
  soy_sauce:
    target: de sauce soja
    pronunciation: duh sohs soh-zhah
    english: soy sauce
  soy:
    target: de soja
    pronunciation: duh soh-zhah
    english: soya
  spinach:
    target: d’épinards
    pronunciation: day-pee-nahr
    english: spinach
  squid:
    target: de calamars ni d’encornets
    pronunciation: duh kah-lah-mahr nee dahn-kor-neh
    english: squid
  strawberry:
    target: de fraises
    pronunciation: duh frehz
    english: strawberries
  sugar:
    target: de sucre
    pronunciation: duh sewkr
    english: sugar
  sulphites:
    target: de sulfites
    pronunciation: duh sewl-feet
    english: sulphites
  sunflower_seed:
    target: de graines de tournesol
    pronunciation: duh grehn duh toor-nuh-sol
    english: sunflower seeds
  sweet_pepper:
    target: de poivrons
    pronunciation: duh pwah-vrohn
    english: sweet peppers
  tomato:
    target: de tomates
    pronunciation: duh toh-maht
    english: tomatoes
  tree_nuts:
    target: de fruits à coque
    pronunciation: duh frwee ah kok
    english: tree nuts
  tuna:
    target: de thon
    pronunciation: duh tohn
    english: tuna
  veal:
    target: de veau
    pronunciation: duh voh
    english: veal
  vinegar:
    target: de vinaigre
    pronunciation: duh vee-nehgr
    english: vinegar
  walnut:
    target: de noix
    pronunciation: duh nwah
    english: walnuts
  watermelon:
    target: de pastèque
    pronunciation: duh pahs-tehk
    english: watermelon
  wheat:
    target: de blé
    pronunciation: duh blay
    english: wheat
  yam:
    target: d’igname
    pronunciation: dee-nyahm
    english: yam
  yeast:
    target: de levure
    pronunciation: duh luh-vewr
    english: yeast
  yoghurt:
    target: de yaourt
    pronunciation: duh yah-oort
    english: yoghurt
  fruit:
    target: de fruits
    pronunciation: duh frwee
    english: fruit
  vegetables:
    target: de légumes
    pronunciation: duh lay-gewm
    english: vegetables
  ice_cream:
    target: de glaces
    pronunciation: duh glahs
    english: ice cream
  pasta:
    target: de pâtes
    pronunciation: duh paht
    english: pasta
  biscuit:
    target: de biscuits
    pronunciation: duh bees-kwee
    english: biscuits
  crisps:
    target: de chips
    pronunciation: duh sheeps
    english: crisps
  olive_oil:
    target: d’huile d’olive
    pronunciation: dweel doh-leev
    english: olive oil
  jam:
    target: de confiture
    pronunciation: duh kohn-fee-tewr
    english: jam
  tofu:
    target: de tofu
    pronunciation: duh toh-foo
    english: tofu
  fish_stock:
    target: de bouillon ni de fumet de poisson
    pronunciation: duh boo-yohn nee duh few-meh duh pwah-sohn
    english: fish stock
  meat_stock:
    target: de bouillon ni de fond de viande ou de volaille
    pronunciation: duh boo-yohn nee duh fohn duh vyahnd oo duh voh-lahy
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: d’édulcorants
    pronunciation: day-dewl-koh-rahn
    english: artificial sweeteners
