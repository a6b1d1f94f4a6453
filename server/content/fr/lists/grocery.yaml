label: Product
picker: choice
default: milk
wordCategories: [food, drink, toiletries]
typed:
  target: 'ce produit : {text}'
  pronunciation: suh proh-dwee, {text}
  english: 'this product: {text}'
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
    target: des aubergines
    pronunciation: day zoh-behr-zheen
    english: aubergines
  avocado:
    target: des avocats
    pronunciation: day zah-voh-kah
    english: avocados
  bacon:
    target: du bacon
    pronunciation: dew bay-kon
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
    target: des châtaignes
    pronunciation: day shah-tehny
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
    target: des palourdes
    pronunciation: day pah-loord
    english: clams
  coconut:
    target: de la noix de coco
    pronunciation: duh lah nwah duh koh-koh
    english: coconut
  cod:
    target: du cabillaud
    pronunciation: dew kah-bee-yoh
    english: cod
  coriander:
    target: de la coriandre
    pronunciation: duh lah koh-ryahndr
    english: coriander
  courgette:
    target: des courgettes
    pronunciation: day koor-zheht
    english: courgettes
  crab:
    target: du crabe
    pronunciation: dew krahb
    english: crab
  cream:
    target: de la crème
    pronunciation: duh lah krehm
    english: cream
  cucumber:
    label: Cucumber
    target: un concombre
    pronunciation: an kohn-kohnbr
    english: a cucumber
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
  grapefruit:
    target: des pamplemousses
    pronunciation: day pahn-pluh-moos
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
    target: des kiwis
    pronunciation: day kee-wee
    english: kiwi fruit
  lamb:
    target: de l’agneau
    pronunciation: duh lah-nyoh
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
    target: des citrons
    pronunciation: day see-trohn
    english: lemons
  lentil:
    target: des lentilles
    pronunciation: day lahn-teey
    english: lentils
  lettuce:
    target: de la laitue
    pronunciation: duh lah leh-tew
    english: lettuce
  lobster:
    target: du homard
    pronunciation: dew oh-mahr
    english: lobster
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
    target: des mangues
    pronunciation: day mahng
    english: mangoes
  mayonnaise:
    target: de la mayonnaise
    pronunciation: duh lah mah-yoh-nehz
    english: mayonnaise
  meat:
    target: de la viande
    pronunciation: duh lah vyahnd
    english: meat
  melon:
    label: Melon
    target: un melon
    pronunciation: an muh-lohn
    english: a melon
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
    target: des oignons
    pronunciation: day zoh-nyohn
    english: onions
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
    target: des cacahuètes
    pronunciation: day kah-kah-weht
    english: peanuts
  pear:
    target: des poires
    pronunciation: day pwahr
    english: pears
  pea:
    target: des petits pois
    pronunciation: day puh-tee pwah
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
    target: des prunes
    pronunciation: day prewn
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
    target: des crevettes
    pronunciation: day kruh-veht
    english: prawns
  pulses:
    target: des légumineuses
    pronunciation: day lay-gew-mee-nuhz
    english: pulses
  pumpkin:
    target: du potiron
    pronunciation: dew poh-tee-rohn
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
    target: des fruits de mer
    pronunciation: day frwee duh mehr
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
    target: des calamars
    pronunciation: day kah-lah-mahr
    english: squid
  strawberry:
    target: des fraises
    pronunciation: day frehz
    english: strawberries
  sugar:
    target: du sucre
    pronunciation: dew sewkr
    english: sugar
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
    target: des yaourts
    pronunciation: day yah-oort
    english: yoghurt
  antiseptic:
    label: Antiseptic
    target: un antiseptique
    pronunciation: an nahn-tee-sehp-teek
    english: antiseptic
  baby_formula:
    label: Baby formula
    target: du lait infantile
    pronunciation: dew leh an-fahn-teel
    english: baby formula
  baby_wipes:
    label: Baby wipes
    target: des lingettes pour bébé
    pronunciation: day lan-zheht poor bay-bay
    english: baby wipes
  dummy:
    label: Baby’s dummy
    target: une tétine
    pronunciation: ewn tay-teen
    english: a baby’s dummy
  bandage:
    label: Bandage
    target: un bandage
    pronunciation: an bahn-dahzh
    english: a bandage
  condoms:
    label: Condoms
    target: des préservatifs
    pronunciation: day pray-zehr-vah-teef
    english: condoms
  contact_lens_solution:
    label: Contact lens solution
    target: du produit pour lentilles
    pronunciation: dew proh-dwee poor lahn-teey
    english: contact lens solution
  deodorant:
    label: Deodorant
    target: un déodorant
    pronunciation: an day-oh-doh-rahn
    english: deodorant
  earplugs:
    label: Earplugs
    target: des bouchons d’oreilles
    pronunciation: day boo-shohn doh-rehy
    english: earplugs
  eye_drops:
    label: Eye drops
    target: un collyre
    pronunciation: an koh-leer
    english: eye drops
  face_mask:
    label: Face mask
    target: un masque
    pronunciation: an mahsk
    english: a face mask
  hand_sanitiser:
    label: Hand sanitiser
    target: du gel hydroalcoolique
    pronunciation: dew zhehl ee-droh-ahl-koh-leek
    english: hand sanitiser
  insect_repellent:
    label: Insect repellent
    target: un répulsif contre les insectes
    pronunciation: an ray-pewl-seef kohntr lay zan-sehkt
    english: insect repellent
  nappies:
    label: Nappies
    target: des couches
    pronunciation: day koosh
    english: nappies
  plasters:
    label: Plasters
    target: des pansements
    pronunciation: day pahns-mahn
    english: plasters
  pregnancy_test:
    label: Pregnancy test
    target: un test de grossesse
    pronunciation: an tehst duh groh-sehs
    english: a pregnancy test
  razor:
    label: Razor
    target: un rasoir
    pronunciation: an rah-zwahr
    english: a razor
  sanitary_towels:
    label: Sanitary towels
    target: des serviettes hygiéniques
    pronunciation: day sehr-vyeht ee-zhyay-neek
    english: sanitary towels
  shampoo:
    label: Shampoo
    target: du shampoing
    pronunciation: dew shahn-pwan
    english: shampoo
  soap:
    label: Soap
    target: du savon
    pronunciation: dew sah-vohn
    english: soap
  sun_cream:
    label: Sun cream
    target: de la crème solaire
    pronunciation: duh lah krehm soh-lehr
    english: sun cream
  tampons:
    label: Tampons
    target: des tampons
    pronunciation: day tahn-pohn
    english: tampons
  thermometer:
    label: Thermometer
    target: un thermomètre
    pronunciation: an tehr-moh-mehtr
    english: a thermometer
  tissues:
    label: Tissues
    target: des mouchoirs
    pronunciation: day moo-shwahr
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: du papier toilette
    pronunciation: dew pah-pyay twah-leht
    english: toilet paper
  toothbrush:
    label: Toothbrush
    target: une brosse à dents
    pronunciation: ewn bros ah dahn
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: du dentifrice
    pronunciation: dew dahn-tee-frees
    english: toothpaste
  still_water:
    target: de l’eau plate
    pronunciation: duh loh plaht
    english: still water
  sparkling_water:
    target: de l’eau gazeuse
    pronunciation: duh loh gah-zuhz
    english: sparkling water
  coffee:
    target: du café
    pronunciation: dew kah-fay
    english: coffee
  tea:
    target: du thé
    pronunciation: dew tay
    english: tea
  herbal_tea:
    target: de la tisane
    pronunciation: duh lah tee-zahnn
    english: herbal tea
  hot_chocolate:
    target: du chocolat en poudre
    pronunciation: dew shoh-koh-lah ahn poodr
    english: drinking chocolate
  orange_juice:
    target: du jus d’orange
    pronunciation: dew zhew doh-rahnzh
    english: orange juice
  apple_juice:
    target: du jus de pomme
    pronunciation: dew zhew duh pom
    english: apple juice
  cola:
    target: du coca
    pronunciation: dew koh-kah
    english: cola
  beer:
    target: de la bière
    pronunciation: duh lah byehr
    english: beer
  red_wine:
    target: du vin rouge
    pronunciation: dew van roozh
    english: red wine
  white_wine:
    target: du vin blanc
    pronunciation: dew van blahn
    english: white wine
  fruit:
    target: des fruits
    pronunciation: day frwee
    english: fruit
  vegetables:
    target: des légumes
    pronunciation: day lay-gewm
    english: vegetables
  ice_cream:
    target: des glaces
    pronunciation: day glahs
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
    target: du fumet de poisson
    pronunciation: dew few-meh duh pwah-sohn
    english: fish stock
  meat_stock:
    target: du bouillon de viande
    pronunciation: dew boo-yohn duh vyahnd
    english: meat stock
  ice_cubes:
    target: des glaçons
    pronunciation: day glah-sohn
    english: ice cubes
  shower_gel:
    label: Shower gel
    target: du gel douche
    pronunciation: dew zhehl doosh
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: du lait après-soleil
    pronunciation: dew leh ah-preh soh-lehy
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: un baume à lèvres
    pronunciation: an bohm ah lehvr
    english: lip balm
  tweezers:
    label: Tweezers
    target: une pince à épiler
    pronunciation: ewn pans ah ay-pee-lay
    english: tweezers
  comb:
    label: Comb
    target: un peigne
    pronunciation: an pehny
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: un biberon
    pronunciation: an bee-brohn
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: de la lessive
    pronunciation: duh lah leh-seev
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: des protections pour l’incontinence
    pronunciation: day proh-tehk-syohn poor lan-kohn-tee-nahns
    english: incontinence pads
  sweetener:
    label: Artificial sweetener
    target: de l’édulcorant
    pronunciation: duh lay-dewl-koh-rahn
    english: artificial sweetener
