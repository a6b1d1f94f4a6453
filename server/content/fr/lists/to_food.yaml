label: Food
picker: choice
default: onion
wordCategories: [food]
items:
  almond:
    target: aux amandes
    pronunciation: oh zah-mahnd
    english: almonds
  anchovy:
    target: aux anchois
    pronunciation: oh zahn-shwah
    english: anchovies
  apple:
    target: aux pommes
    pronunciation: oh pom
    english: apples
  apricot:
    target: aux abricots
    pronunciation: oh zah-bree-koh
    english: apricots
  asparagus:
    target: aux asperges
    pronunciation: oh zahs-pehrzh
    english: asparagus
  aubergine:
    target: à l’aubergine
    pronunciation: ah loh-behr-zheen
    english: aubergine
  avocado:
    target: à l’avocat
    pronunciation: ah lah-voh-kah
    english: avocado
  bacon:
    target: au bacon, au lard et aux lardons
    pronunciation: oh bay-kon, oh lahr ay oh lahr-dohn
    english: bacon
  banana:
    target: aux bananes
    pronunciation: oh bah-nahnn
    english: bananas
  barley:
    target: à l’orge
    pronunciation: ah lorzh
    english: barley
  bean:
    target: aux haricots
    pronunciation: oh ah-ree-koh
    english: beans
  beef:
    target: au bœuf
    pronunciation: oh buhf
    english: beef
  beetroot:
    target: à la betterave
    pronunciation: ah lah beht-rahv
    english: beetroot
  black_pepper:
    target: au poivre
    pronunciation: oh pwahvr
    english: black pepper
  brazil_nut:
    target: aux noix du Brésil
    pronunciation: oh nwah dew bray-zeel
    english: Brazil nuts
  bread:
    target: au pain
    pronunciation: oh pan
    english: bread
  broad_bean:
    target: aux fèves
    pronunciation: oh fehv
    english: broad beans
  broccoli:
    target: au brocoli
    pronunciation: oh broh-koh-lee
    english: broccoli
  buckwheat:
    target: au sarrasin
    pronunciation: oh sah-rah-zan
    english: buckwheat
  butter:
    target: au beurre
    pronunciation: oh buhr
    english: butter
  cabbage:
    target: au chou
    pronunciation: oh shoo
    english: cabbage
  carrot:
    target: aux carottes
    pronunciation: oh kah-rot
    english: carrots
  cashew:
    target: aux noix de cajou
    pronunciation: oh nwah duh kah-zhoo
    english: cashews
  celery:
    target: au céleri
    pronunciation: oh sehl-ree
    english: celery
  cheese:
    target: au fromage
    pronunciation: oh froh-mahzh
    english: cheese
  cherry:
    target: aux cerises
    pronunciation: oh suh-reez
    english: cherries
  chestnut:
    target: aux châtaignes et aux marrons
    pronunciation: oh shah-tehny ay oh mah-rohn
    english: chestnuts
  chicken:
    target: au poulet
    pronunciation: oh poo-leh
    english: chicken
  chickpea:
    target: aux pois chiches
    pronunciation: oh pwah sheesh
    english: chickpeas
  chilli:
    target: au piment
    pronunciation: oh pee-mahn
    english: chilli
  chocolate:
    target: au chocolat
    pronunciation: oh shoh-koh-lah
    english: chocolate
  cinnamon:
    target: à la cannelle
    pronunciation: ah lah kah-nehl
    english: cinnamon
  citrus_fruit:
    target: aux agrumes
    pronunciation: oh zah-grewm
    english: citrus fruit
  clam:
    target: aux palourdes, aux praires et aux coques
    pronunciation: oh pah-loord, oh prehr ay oh kok
    english: clams
  coconut:
    target: à la noix de coco
    pronunciation: ah lah nwah duh koh-koh
    english: coconut
  cod:
    target: au cabillaud et à la morue
    pronunciation: oh kah-bee-yoh ay ah lah moh-rew
    english: cod
  coriander:
    target: à la coriandre
    pronunciation: ah lah koh-ryahndr
    english: coriander
  courgette:
    target: à la courgette
    pronunciation: ah lah koor-zheht
    english: courgette
  crab:
    target: au crabe
    pronunciation: oh krahb
    english: crab
  cream:
    target: à la crème
    pronunciation: ah lah krehm
    english: cream
  cucumber:
    target: au concombre
    pronunciation: oh kohn-kohnbr
    english: cucumber
  duck:
    target: au canard
    pronunciation: oh kah-nahr
    english: duck
  egg:
    target: aux œufs
    pronunciation: oh zuh
    english: eggs
  fig:
    target: aux figues
    pronunciation: oh feeg
    english: figs
  fish:
    target: au poisson
    pronunciation: oh pwah-sohn
    english: fish
  fish_roe:
    target: aux œufs de poisson
    pronunciation: oh zuh duh pwah-sohn
    english: fish roe
  garlic:
    target: à l’ail
    pronunciation: ah lahy
    english: garlic
  gelatine:
    target: à la gélatine
    pronunciation: ah lah zhay-lah-teen
    english: gelatine
  ginger:
    target: au gingembre
    pronunciation: oh zhan-zhahnbr
    english: ginger
  gluten:
    target: au gluten
    pronunciation: oh glew-tehn
    english: gluten
  grapefruit:
    target: au pamplemousse
    pronunciation: oh pahn-pluh-moos
    english: grapefruit
  grape:
    target: au raisin
    pronunciation: oh reh-zan
    english: grapes
  ham:
    target: au jambon
    pronunciation: oh zhahn-bohn
    english: ham
  hazelnut:
    target: aux noisettes
    pronunciation: oh nwah-zeht
    english: hazelnuts
  honey:
    target: au miel
    pronunciation: oh myehl
    english: honey
  horse_meat:
    target: à la viande de cheval
    pronunciation: ah lah vyahnd duh shuh-vahl
    english: horse meat
  kiwi:
    target: au kiwi
    pronunciation: oh kee-wee
    english: kiwi fruit
  lamb:
    target: à l’agneau et au mouton
    pronunciation: ah lah-nyoh ay oh moo-tohn
    english: lamb
  lard:
    target: au saindoux
    pronunciation: oh san-doo
    english: lard
  leek:
    target: aux poireaux
    pronunciation: oh pwah-roh
    english: leeks
  lemon:
    target: au citron
    pronunciation: oh see-trohn
    english: lemon
  lentil:
    target: aux lentilles
    pronunciation: oh lahn-teey
    english: lentils
  lettuce:
    target: à la laitue
    pronunciation: ah lah leh-tew
    english: lettuce
  lobster:
    target: au homard et à la langouste
    pronunciation: oh oh-mahr ay ah lah lahn-goost
    english: lobster
  lupin:
    target: au lupin
    pronunciation: oh lew-pan
    english: lupin
  macadamia:
    target: aux noix de macadamia
    pronunciation: oh nwah duh mah-kah-dah-myah
    english: macadamia nuts
  mackerel:
    target: au maquereau
    pronunciation: oh mahk-roh
    english: mackerel
  maize:
    target: au maïs
    pronunciation: oh mah-ees
    english: maize
  mango:
    target: à la mangue
    pronunciation: ah lah mahng
    english: mango
  mayonnaise:
    target: à la mayonnaise
    pronunciation: ah lah mah-yoh-nehz
    english: mayonnaise
  meat:
    target: à la viande
    pronunciation: ah lah vyahnd
    english: meat
  melon:
    target: au melon
    pronunciation: oh muh-lohn
    english: melon
  milk:
    target: au lait
    pronunciation: oh leh
    english: milk
  msg:
    target: au glutamate
    pronunciation: oh glew-tah-maht
    english: MSG
  mushroom:
    target: aux champignons
    pronunciation: oh shahn-pee-nyohn
    english: mushrooms
  mussel:
    target: aux moules
    pronunciation: oh mool
    english: mussels
  mustard:
    target: à la moutarde
    pronunciation: ah lah moo-tahrd
    english: mustard
  oats:
    target: à l’avoine
    pronunciation: ah lah-vwahnn
    english: oats
  octopus:
    target: au poulpe
    pronunciation: oh poolp
    english: octopus
  offal:
    target: aux abats
    pronunciation: oh zah-bah
    english: offal
  olive:
    target: aux olives
    pronunciation: oh zoh-leev
    english: olives
  onion:
    target: à l’oignon
    pronunciation: ah loh-nyohn
    english: onion
  orange:
    target: aux oranges
    pronunciation: oh zoh-rahnzh
    english: oranges
  oyster:
    target: aux huîtres
    pronunciation: oh zweetr
    english: oysters
  parsley:
    target: au persil
    pronunciation: oh pehr-see
    english: parsley
  peach:
    target: aux pêches
    pronunciation: oh pehsh
    english: peaches
  peanuts:
    target: aux arachides
    pronunciation: oh zah-rah-sheed
    english: peanuts
  pear:
    target: aux poires
    pronunciation: oh pwahr
    english: pears
  pea:
    target: aux petits pois et aux pois cassés
    pronunciation: oh puh-tee pwah ay oh pwah kah-say
    english: peas
  pecan:
    target: aux noix de pécan
    pronunciation: oh nwah duh pay-kahn
    english: pecans
  pine_nut:
    target: aux pignons de pin
    pronunciation: oh pee-nyohn duh pan
    english: pine nuts
  pineapple:
    target: à l’ananas
    pronunciation: ah lah-nah-nahs
    english: pineapple
  pistachio:
    target: aux pistaches
    pronunciation: oh pees-tahsh
    english: pistachios
  plum:
    target: aux prunes et aux pruneaux
    pronunciation: oh prewn ay oh prew-noh
    english: plums
  poppy_seed:
    target: aux graines de pavot
    pronunciation: oh grehn duh pah-voh
    english: poppy seeds
  pork:
    target: au porc
    pronunciation: oh por
    english: pork
  potato:
    target: aux pommes de terre
    pronunciation: oh pom duh tehr
    english: potatoes
  prawn:
    target: aux crevettes et aux gambas
    pronunciation: oh kruh-veht ay oh gahn-bahs
    english: prawns
  pulses:
    target: aux légumineuses
    pronunciation: oh lay-gew-mee-nuhz
    english: pulses
  pumpkin:
    target: au potiron et aux autres courges
    pronunciation: oh poh-tee-rohn ay oh zohtr koorzh
    english: pumpkin
  raisin:
    target: aux raisins secs
    pronunciation: oh reh-zan sehk
    english: raisins
  raspberry:
    target: aux framboises
    pronunciation: oh frahn-bwahz
    english: raspberries
  rice:
    target: au riz
    pronunciation: oh ree
    english: rice
  rye:
    target: au seigle
    pronunciation: oh sehgl
    english: rye
  salmon:
    target: au saumon
    pronunciation: oh soh-mohn
    english: salmon
  salt:
    target: au sel
    pronunciation: oh sehl
    english: salt
  seaweed:
    target: aux algues
    pronunciation: oh zahlg
    english: seaweed
  sesame:
    target: au sésame
    pronunciation: oh say-zahm
    english: sesame
  shellfish:
    target: aux crustacés et aux mollusques
    pronunciation: oh krews-tah-say ay oh moh-lewsk
    english: shellfish
  soy_sauce:
    target: à la sauce soja
    pronunciation: ah lah sohs soh-zhah
    english: soy sauce
  soy:
    target: au soja
    pronunciation: oh soh-zhah
    english: soya
  spinach:
    target: aux épinards
    pronunciation: oh zay-pee-nahr
    english: spinach
  squid:
    target: aux calamars et aux encornets
    pronunciation: oh kah-lah-mahr ay oh zahn-kor-neh
    english: squid
  strawberry:
    target: aux fraises
    pronunciation: oh frehz
    english: strawberries
  sugar:
    target: au sucre
    pronunciation: oh sewkr
    english: sugar
  sulphites:
    target: aux sulfites
    pronunciation: oh sewl-feet
    english: sulphites
  sunflower_seed:
    target: aux graines de tournesol
    pronunciation: oh grehn duh toor-nuh-sol
    english: sunflower seeds
  sweet_pepper:
    target: aux poivrons
    pronunciation: oh pwah-vrohn
    english: sweet peppers
  tomato:
    target: aux tomates
    pronunciation: oh toh-maht
    english: tomatoes
  tree_nuts:
    target: aux fruits à coque
    pronunciation: oh frwee ah kok
    english: tree nuts
  tuna:
    target: au thon
    pronunciation: oh tohn
    english: tuna
  veal:
    target: au veau
    pronunciation: oh voh
    english: veal
  vinegar:
    target: au vinaigre
    pronunciation: oh vee-nehgr
    english: vinegar
  walnut:
    target: aux noix
    pronunciation: oh nwah
    english: walnuts
  watermelon:
    target: à la pastèque
    pronunciation: ah lah pahs-tehk
    english: watermelon
  wheat:
    target: au blé
    pronunciation: oh blay
    english: wheat
  yam:
    target: à l’igname
    pronunciation: ah lee-nyahm
    english: yam
  yeast:
    target: à la levure
    pronunciation: ah lah luh-vewr
    english: yeast
  yoghurt:
    target: au yaourt
    pronunciation: oh yah-oort
    english: yoghurt
  fruit:
    target: aux fruits
    pronunciation: oh frwee
    english: fruit
  vegetables:
    target: aux légumes
    pronunciation: oh lay-gewm
    english: vegetables
  ice_cream:
    target: aux crèmes glacées
    pronunciation: oh krehm glah-say
    english: ice cream
  pasta:
    target: aux pâtes
    pronunciation: oh paht
    english: pasta
  biscuit:
    target: aux biscuits
    pronunciation: oh bees-kwee
    english: biscuits
  crisps:
    target: aux chips
    pronunciation: oh sheeps
    english: crisps
  olive_oil:
    target: à l’huile d’olive
    pronunciation: ah lweel doh-leev
    english: olive oil
  jam:
    target: à la confiture
    pronunciation: ah lah kohn-fee-tewr
    english: jam
  tofu:
    target: au tofu
    pronunciation: oh toh-foo
    english: tofu
  fish_stock:
    target: au bouillon et au fumet de poisson
    pronunciation: oh boo-yohn ay oh few-meh duh pwah-sohn
    english: fish stock
  meat_stock:
    target: au bouillon et au fond de viande ou de volaille
    pronunciation: oh boo-yohn ay oh fohn duh vyahnd oo duh voh-lahy
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: aux édulcorants
    pronunciation: oh zay-dewl-koh-rahn
    english: artificial sweeteners
