label: Food
picker: choice
default: milk
wordCategories: [food]
items:
  almond:
    target: des amandes
    pronunciation: day zah-mahnd
    english: almonds
  anchovy:
    target: des anchois
    pronunciation: day zahn-shwah
    english: anchovies
  apple:
    target: des pommes
    pronunciation: day pom
    english: apples
  apricot:
    target: des abricots
    pronunciation: day zah-bree-koh
    english: apricots
  asparagus:
    target: des asperges
    pronunciation: day zahs-pehrzh
    english: asparagus
  aubergine:
    target: de l’aubergine
    pronunciation: duh loh-behr-zheen
    english: aubergine
  avocado:
    target: de l’avocat
    pronunciation: duh lah-voh-kah
    english: avocado
  bacon:
    target: du bacon, du lard ou des lardons
    pronunciation: dew bay-kon, dew lahr oo day lahr-dohn
    english: bacon
  banana:
    target: des bananes
    pronunciation: day bah-nahnn
    english: bananas
  barley:
    target: de l’orge
    pronunciation: duh lorzh
    english: barley
  bean:
    target: des haricots
    pronunciation: day ah-ree-koh
    english: beans
  beef:
    target: du bœuf
    pronunciation: dew buhf
    english: beef
  beetroot:
    target: de la betterave
    pronunciation: duh lah beht-rahv
    english: beetroot
  black_pepper:
    target: du poivre
    pronunciation: dew pwahvr
    english: black pepper
  brazil_nut:
    target: des noix du Brésil
    pronunciation: day nwah dew bray-zeel
    english: Brazil nuts
  bread:
    target: du pain
    pronunciation: dew pan
    english: bread
  broad_bean:
    target: des fèves
    pronunciation: day fehv
    english: broad beans
  broccoli:
    target: du brocoli
    pronunciation: dew broh-koh-lee
    english: broccoli
  buckwheat:
    target: du sarrasin
    pronunciation: dew sah-rah-zan
    english: buckwheat
  butter:
    target: du beurre
    pronunciation: dew buhr
    english: butter
  cabbage:
    target: du chou
    pronunciation: dew shoo
    english: cabbage
  carrot:
    target: des carottes
    pronunciation: day kah-rot
    english: carrots
  cashew:
    target: des noix de cajou
    pronunciation: day nwah duh kah-zhoo
    english: cashews
  celery:
    target: du céleri
    pronunciation: dew sehl-ree
    english: celery
  cheese:
    target: du fromage
    pronunciation: dew froh-mahzh
    english: cheese
  cherry:
    target: des cerises
    pronunciation: day suh-reez
    english: cherries
  chestnut:
    target: des châtaignes ou des marrons
    pronunciation: day shah-tehny oo day mah-rohn
    english: chestnuts
  chicken:
    target: du poulet
    pronunciation: dew poo-leh
    english: chicken
  chickpea:
    target: des pois chiches
    pronunciation: day pwah sheesh
    english: chickpeas
  chilli:
    target: du piment
    pronunciation: dew pee-mahn
    english: chilli
  chocolate:
    target: du chocolat
    pronunciation: dew shoh-koh-lah
    english: chocolate
  cinnamon:
    target: de la cannelle
    pronunciation: duh lah kah-nehl
    english: cinnamon
  citrus_fruit:
    target: des agrumes
    pronunciation: day zah-grewm
    english: citrus fruit
  clam:
    target: des palourdes, des praires ou des coques
    pronunciation: day pah-loord, day prehr oo day kok
    english: clams
  coconut:
    target: de la noix de coco
    pronunciation: duh lah nwah duh koh-koh
    english: coconut
  cod:
    target: du cabillaud ou de la morue
    pronunciation: dew kah-bee-yoh oo duh lah moh-rew
    english: cod
  coriander:
    target: de la coriandre
    pronunciation: duh lah koh-ryahndr
    english: coriander
  courgette:
    target: de la courgette
    pronunciation: duh lah koor-zheht
    english: courgette
  crab:
    target: du crabe
    pronunciation: dew krahb
    english: crab
  cream:
    target: de la crème
    pronunciation: duh lah krehm
    english: cream
  cucumber:
    target: du concombre
    pronunciation: dew kohn-kohnbr
    english: cucumber
  duck:
    target: du canard
    pronunciation: dew kah-nahr
    english: duck
  egg:
    target: des œufs
    pronunciation: day zuh
    english: eggs
  fig:
    target: des figues
    pronunciation: day feeg
    english: figs
  fish:
    target: du poisson
    pronunciation: dew pwah-sohn
    english: fish
  fish_roe:
    target: des œufs de poisson
    pronunciation: day zuh duh pwah-sohn
    english: fish roe
  garlic:
    target: de l’ail
    pronunciation: duh lahy
    english: garlic
  gelatine:
    target: de la gélatine
    pronunciation: duh lah zhay-lah-teen
    english: gelatine
  ginger:
    target: du gingembre
    pronunciation: dew zhan-zhahnbr
    english: ginger
  gluten:
    target: du gluten
    pronunciation: dew glew-tehn
    english: gluten
  grapefruit:
    target: du pamplemousse
    pronunciation: dew pahn-pluh-moos
    english: grapefruit
  grape:
    target: du raisin
    pronunciation: dew reh-zan
    english: grapes
  ham:
    target: du jambon
    pronunciation: dew zhahn-bohn
    english: ham
  hazelnut:
    target: des noisettes
    pronunciation: day nwah-zeht
    english: hazelnuts
  honey:
    target: du miel
    pronunciation: dew myehl
    english: honey
  horse_meat:
    target: de la viande de cheval
    pronunciation: duh lah vyahnd duh shuh-vahl
    english: horse meat
  kiwi:
    target: du kiwi
    pronunciation: dew kee-wee
    english: kiwi fruit
  lamb:
    target: de l’agneau ou du mouton
    pronunciation: duh lah-nyoh oo dew moo-tohn
    english: lamb
  lard:
    target: du saindoux
    pronunciation: dew san-doo
    english: lard
  leek:
    target: des poireaux
    pronunciation: day pwah-roh
    english: leeks
  lemon:
    target: du citron
    pronunciation: dew see-trohn
    english: lemon
  lentil:
    target: des lentilles
    pronunciation: day lahn-teey
    english: lentils
  lettuce:
    target: de la laitue
    pronunciation: duh lah leh-tew
    english: lettuce
  lobster:
    target: du homard ou de la langouste
    pronunciation: dew oh-mahr oo duh lah lahn-goost
    english: lobster
  lupin:
    target: du lupin
    pronunciation: dew lew-pan
    english: lupin
  macadamia:
    target: des noix de macadamia
    pronunciation: day nwah duh mah-kah-dah-myah
    english: macadamia nuts
  mackerel:
    target: du maquereau
    pronunciation: dew mahk-roh
    english: mackerel
  maize:
    target: du maïs
    pronunciation: dew mah-ees
    english: maize
  mango:
    target: de la mangue
    pronunciation: duh lah mahng
    english: mango
  mayonnaise:
    target: de la mayonnaise
    pronunciation: duh lah mah-yoh-nehz
    english: mayonnaise
  meat:
    target: de la viande
    pronunciation: duh lah vyahnd
    english: meat
  melon:
    target: du melon
    pronunciation: dew muh-lohn
    english: melon
  milk:
    target: du lait
    pronunciation: dew leh
    english: milk
  msg:
    target: du glutamate
    pronunciation: dew glew-tah-maht
    english: MSG
  mushroom:
    target: des champignons
    pronunciation: day shahn-pee-nyohn
    english: mushrooms
  mussel:
    target: des moules
    pronunciation: day mool
    english: mussels
  mustard:
    target: de la moutarde
    pronunciation: duh lah moo-tahrd
    english: mustard
  oats:
    target: de l’avoine
    pronunciation: duh lah-vwahnn
    english: oats
  octopus:
    target: du poulpe
    pronunciation: dew poolp
    english: octopus
  offal:
    target: des abats
    pronunciation: day zah-bah
    english: offal
  olive:
    target: des olives
    pronunciation: day zoh-leev
    english: olives
  onion:
    target: de l’oignon
    pronunciation: duh loh-nyohn
    english: onion
  orange:
    target: des oranges
    pronunciation: day zoh-rahnzh
    english: oranges
  oyster:
    target: des huîtres
    pronunciation: day zweetr
    english: oysters
  parsley:
    target: du persil
    pronunciation: dew pehr-see
    english: parsley
  peach:
    target: des pêches
    pronunciation: day pehsh
    english: peaches
  peanuts:
    target: des cacahuètes ou de l’arachide
    pronunciation: day kah-kah-weht oo duh lah-rah-sheed
    english: peanuts
  pear:
    target: des poires
    pronunciation: day pwahr
    english: pears
  pea:
    target: des petits pois ou des pois cassés
    pronunciation: day puh-tee pwah oo day pwah kah-say
    english: peas
  pecan:
    target: des noix de pécan
    pronunciation: day nwah duh pay-kahn
    english: pecans
  pine_nut:
    target: des pignons de pin
    pronunciation: day pee-nyohn duh pan
    english: pine nuts
  pineapple:
    target: de l’ananas
    pronunciation: duh lah-nah-nahs
    english: pineapple
  pistachio:
    target: des pistaches
    pronunciation: day pees-tahsh
    english: pistachios
  plum:
    target: des prunes ou des pruneaux
    pronunciation: day prewn oo day prew-noh
    english: plums
  poppy_seed:
    target: des graines de pavot
    pronunciation: day grehn duh pah-voh
    english: poppy seeds
  pork:
    target: du porc
    pronunciation: dew por
    english: pork
  potato:
    target: des pommes de terre
    pronunciation: day pom duh tehr
    english: potatoes
  prawn:
    target: des crevettes ou des gambas
    pronunciation: day kruh-veht oo day gahn-bahs
    english: prawns
  pulses:
    target: des légumineuses
    pronunciation: day lay-gew-mee-nuhz
    english: pulses
  pumpkin:
    target: du potiron ou une autre courge
    pronunciation: dew poh-tee-rohn oo ewn ohtr koorzh
    english: pumpkin
  raisin:
    target: des raisins secs
    pronunciation: day reh-zan sehk
    english: raisins
  raspberry:
    target: des framboises
    pronunciation: day frahn-bwahz
    english: raspberries
  rice:
    target: du riz
    pronunciation: dew ree
    english: rice
  rye:
    target: du seigle
    pronunciation: dew sehgl
    english: rye
  salmon:
    target: du saumon
    pronunciation: dew soh-mohn
    english: salmon
  salt:
    target: du sel
    pronunciation: dew sehl
    english: salt
  seaweed:
    target: des algues
    pronunciation: day zahlg
    english: seaweed
  sesame:
    target: du sésame
    pronunciation: dew say-zahm
    english: sesame
  shellfish:
    target: des crustacés ou des mollusques
    pronunciation: day krews-tah-say oo day moh-lewsk
    english: shellfish
  soy_sauce:
    target: de la sauce soja
    pronunciation: duh lah sohs soh-zhah
    english: soy sauce
  soy:
    target: du soja
    pronunciation: dew soh-zhah
    english: soya
  spinach:
    target: des épinards
    pronunciation: day zay-pee-nahr
    english: spinach
  squid:
    target: des calamars ou des encornets
    pronunciation: day kah-lah-mahr oo day zahn-kor-neh
    english: squid
  strawberry:
    target: des fraises
    pronunciation: day frehz
    english: strawberries
  sugar:
    target: du sucre
    pronunciation: dew sewkr
    english: sugar
  sulphites:
    target: des sulfites
    pronunciation: day sewl-feet
    english: sulphites
  sunflower_seed:
    target: des graines de tournesol
    pronunciation: day grehn duh toor-nuh-sol
    english: sunflower seeds
  sweet_pepper:
    target: des poivrons
    pronunciation: day pwah-vrohn
    english: sweet peppers
  tomato:
    target: des tomates
    pronunciation: day toh-maht
    english: tomatoes
  tree_nuts:
    target: des fruits à coque
    pronunciation: day frwee ah kok
    english: tree nuts
  tuna:
    target: du thon
    pronunciation: dew tohn
    english: tuna
  veal:
    target: du veau
    pronunciation: dew voh
    english: veal
  vinegar:
    target: du vinaigre
    pronunciation: dew vee-nehgr
    english: vinegar
  walnut:
    target: des noix
    pronunciation: day nwah
    english: walnuts
  watermelon:
    target: de la pastèque
    pronunciation: duh lah pahs-tehk
    english: watermelon
  wheat:
    target: du blé
    pronunciation: dew blay
    english: wheat
  yam:
    target: de l’igname
    pronunciation: duh lee-nyahm
    english: yam
  yeast:
    target: de la levure
    pronunciation: duh lah luh-vewr
    english: yeast
  yoghurt:
    target: du yaourt
    pronunciation: dew yah-oort
    english: yoghurt
  fruit:
    target: des fruits
    pronunciation: day frwee
    english: fruit
  vegetables:
    target: des légumes
    pronunciation: day lay-gewm
    english: vegetables
  ice_cream:
    target: de la crème glacée
    pronunciation: duh lah krehm glah-say
    english: ice cream
  pasta:
    target: des pâtes
    pronunciation: day paht
    english: pasta
  biscuit:
    target: des biscuits
    pronunciation: day bees-kwee
    english: biscuits
  crisps:
    target: des chips
    pronunciation: day sheeps
    english: crisps
  olive_oil:
    target: de l’huile d’olive
    pronunciation: duh lweel doh-leev
    english: olive oil
  jam:
    target: de la confiture
    pronunciation: duh lah kohn-fee-tewr
    english: jam
  tofu:
    target: du tofu
    pronunciation: dew toh-foo
    english: tofu
  fish_stock:
    target: du bouillon ou du fumet de poisson
    pronunciation: dew boo-yohn oo dew few-meh duh pwah-sohn
    english: fish stock
  meat_stock:
    target: du bouillon ou du fond de viande ou de volaille
    pronunciation: dew boo-yohn oo dew fohn duh vyahnd oo duh voh-lahy
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: un édulcorant
    pronunciation: an nay-dewl-koh-rahn
    english: artificial sweetener
