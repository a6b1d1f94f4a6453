label: Item
picker: choice
default: milk
wordCategories: [food, drink, toiletries]
items:
  apple:
    label: Apples
    target: μήλα
    english: apples
  pear:
    label: Pears
    target: αχλάδια
    english: pears
  peach:
    label: Peaches
    target: ροδάκινα
    english: peaches
  apricot:
    label: Apricots
    target: βερίκοκα
    english: apricots
  cherry:
    label: Cherries
    target: κεράσια
    english: cherries
  plum:
    label: Plums
    target: δαμάσκηνα
    english: plums
  strawberry:
    label: Strawberries
    target: φράουλες
    english: strawberries
  raspberry:
    label: Raspberries
    target: σμέουρα
    english: raspberries
  grape:
    label: Grapes
    target: σταφύλια
    english: grapes
  orange:
    label: Oranges
    target: πορτοκάλια
    english: oranges
  lemon:
    label: Lemon
    target: λεμόνια
    english: lemons
  grapefruit:
    label: Grapefruit
    target: γκρέιπφρουτ
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: εσπεριδοειδή
    english: citrus fruit
  banana:
    label: Bananas
    target: μπανάνες
    english: bananas
  kiwi:
    label: Kiwi fruit
    target: ακτινίδια
    english: kiwi fruit
  mango:
    label: Mango
    target: μάνγκο
    english: mango
  pineapple:
    label: Pineapple
    target: ανανά
    english: pineapple
  melon:
    label: Melon
    target: πεπόνι
    english: melon
  watermelon:
    label: Watermelon
    target: καρπούζι
    english: watermelon
  fig:
    label: Figs
    target: σύκα
    english: figs
  raisin:
    label: Raisins
    target: σταφίδες
    english: raisins
  coconut:
    label: Coconut
    target: καρύδα
    english: coconut
  avocado:
    label: Avocado
    target: αβοκάντο
    english: avocado
  tomato:
    label: Tomatoes
    target: ντομάτες
    english: tomatoes
  potato:
    label: Potatoes
    target: πατάτες
    english: potatoes
  carrot:
    label: Carrots
    target: καρότα
    english: carrots
  onion:
    label: Onion
    target: κρεμμύδια
    english: onions
  garlic:
    label: Garlic
    target: σκόρδο
    english: garlic
  leek:
    label: Leeks
    target: πράσα
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: πιπεριές
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: μελιτζάνες
    english: aubergines
  courgette:
    label: Courgette
    target: κολοκυθάκια
    english: courgettes
  cucumber:
    label: Cucumber
    target: αγγούρια
    english: cucumbers
  lettuce:
    label: Lettuce
    target: μαρούλι
    english: lettuce
  spinach:
    label: Spinach
    target: σπανάκι
    english: spinach
  cabbage:
    label: Cabbage
    target: λάχανο
    english: cabbage
  broccoli:
    label: Broccoli
    target: μπρόκολο
    english: broccoli
  asparagus:
    label: Asparagus
    target: σπαράγγια
    english: asparagus
  beetroot:
    label: Beetroot
    target: παντζάρι
    english: beetroot
  pumpkin:
    label: Pumpkin
    target: κολοκύθα
    english: pumpkin
  yam:
    label: Yam
    target: γιαμ
    english: yam
  celery:
    label: Celery
    target: σέλινο
    english: celery
  mushroom:
    label: Mushrooms
    target: μανιτάρια
    english: mushrooms
  olive:
    label: Olives
    target: ελιές
    english: olives
  seaweed:
    label: Seaweed
    target: φύκια
    english: seaweed
  pulses:
    label: Pulses
    target: όσπρια
    english: pulses
  bean:
    label: Beans
    target: φασόλια
    english: beans
  broad_bean:
    label: Broad beans
    target: κουκιά
    english: broad beans
  pea:
    label: Peas
    target: αρακά
    english: peas
  chickpea:
    label: Chickpeas
    target: ρεβίθια
    english: chickpeas
  lentil:
    label: Lentils
    target: φακές
    english: lentils
  soy:
    label: Soya
    target: σόγια
    english: soya
  soy_sauce:
    label: Soy sauce
    target: σάλτσα σόγιας
    english: soy sauce
  peanuts:
    label: Peanuts
    target: αράπικα φιστίκια
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: ξηρούς καρπούς
    english: tree nuts
  almond:
    label: Almonds
    target: αμύγδαλα
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: φουντούκια
    english: hazelnuts
  walnut:
    label: Walnuts
    target: καρύδια
    english: walnuts
  cashew:
    label: Cashews
    target: κάσιους
    english: cashews
  pistachio:
    label: Pistachios
    target: φιστίκια Αιγίνης
    english: pistachios
  pecan:
    label: Pecans
    target: πεκάν
    english: pecans
  brazil_nut:
    label: Brazil nuts
    target: καρύδια Βραζιλίας
    english: Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: μακαντέμια
    english: macadamia nuts
  pine_nut:
    label: Pine nuts
    target: κουκουνάρι
    english: pine nuts
  chestnut:
    label: Chestnuts
    target: κάστανα
    english: chestnuts
  sesame:
    label: Sesame
    target: σουσάμι
    english: sesame
  sunflower_seed:
    label: Sunflower seeds
    target: ηλιόσπορους
    english: sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: παπαρουνόσπορο
    english: poppy seeds
  mustard:
    label: Mustard
    target: μουστάρδα
    english: mustard
  chilli:
    label: Chilli
    target: καυτερή πιπεριά
    english: chilli
  black_pepper:
    label: Black pepper
    target: μαύρο πιπέρι
    english: black pepper
  coriander:
    label: Coriander
    target: κόλιανδρο
    english: coriander
  parsley:
    label: Parsley
    target: μαϊντανό
    english: parsley
  cinnamon:
    label: Cinnamon
    target: κανέλα
    english: cinnamon
  ginger:
    label: Ginger
    target: τζίντζερ
    english: ginger
  salt:
    label: Salt
    target: αλάτι
    english: salt
  sugar:
    label: Sugar
    target: ζάχαρη
    english: sugar
  wheat:
    label: Wheat
    target: σιτάρι
    english: wheat
  barley:
    label: Barley
    target: κριθάρι
    english: barley
  rye:
    label: Rye
    target: σίκαλη
    english: rye
  oats:
    label: Oats
    target: βρώμη
    english: oats
  buckwheat:
    label: Buckwheat
    target: φαγόπυρο
    english: buckwheat
  maize:
    label: Maize
    target: καλαμπόκι
    english: maize
  rice:
    label: Rice
    target: ρύζι
    english: rice
  bread:
    label: Bread
    target: ψωμί
    english: bread
  yeast:
    label: Yeast
    target: μαγιά
    english: yeast
  meat:
    label: Meat
    target: κρέας
    english: meat
  pork:
    label: Pork
    target: χοιρινό
    english: pork
  ham:
    label: Ham
    target: ζαμπόν
    english: ham
  bacon:
    label: Bacon
    target: μπέικον
    english: bacon
  lard:
    label: Lard
    target: λαρδί
    english: lard
  beef:
    label: Beef
    target: μοσχαρίσιο κρέας
    english: beef
  veal:
    label: Veal
    target: μοσχάρι
    english: veal
  lamb:
    label: Lamb
    target: αρνί
    english: lamb
  chicken:
    label: Chicken
    target: κοτόπουλο
    english: chicken
  duck:
    label: Duck
    target: πάπια
    english: duck
  offal:
    label: Offal
    target: εντόσθια
    english: offal
  gelatine:
    label: Gelatine
    target: ζελατίνη
    english: gelatine
  fish:
    label: Fish
    target: ψάρι
    english: fish
  salmon:
    label: Salmon
    target: σολομό
    english: salmon
  tuna:
    label: Tuna
    target: τόνο
    english: tuna
  cod:
    label: Cod
    target: μπακαλιάρο
    english: cod
  mackerel:
    label: Mackerel
    target: σκουμπρί
    english: mackerel
  anchovy:
    label: Anchovies
    target: αντζούγιες
    english: anchovies
  fish_roe:
    label: Fish roe
    target: αυγά ψαριού
    english: fish roe
  shellfish:
    label: Shellfish
    target: θαλασσινά
    english: shellfish
  prawn:
    label: Prawns
    target: γαρίδες
    english: prawns
  crab:
    label: Crab
    target: καβούρι
    english: crab
  lobster:
    label: Lobster
    target: αστακό
    english: lobster
  mussel:
    label: Mussels
    target: μύδια
    english: mussels
  clam:
    label: Clams
    target: αχιβάδες
    english: clams
  oyster:
    label: Oysters
    target: στρείδια
    english: oysters
  squid:
    label: Squid
    target: καλαμάρι
    english: squid
  octopus:
    label: Octopus
    target: χταπόδι
    english: octopus
  milk:
    label: Milk
    target: γάλα
    english: milk
  cheese:
    label: Cheese
    target: τυρί
    english: cheese
  butter:
    label: Butter
    target: βούτυρο
    english: butter
  cream:
    label: Cream
    target: κρέμα γάλακτος
    english: cream
  yoghurt:
    label: Yoghurt
    target: γιαούρτι
    english: yoghurt
  egg:
    label: Eggs
    target: αυγά
    english: eggs
  mayonnaise:
    label: Mayonnaise
    target: μαγιονέζα
    english: mayonnaise
  honey:
    label: Honey
    target: μέλι
    english: honey
  chocolate:
    label: Chocolate
    target: σοκολάτα
    english: chocolate
  vinegar:
    label: Vinegar
    target: ξίδι
    english: vinegar
  still_water:
    label: Still water
    target: νερό χωρίς ανθρακικό
    english: still water
  sparkling_water:
    label: Sparkling water
    target: ανθρακούχο νερό
    english: sparkling water
  coffee:
    label: Coffee
    target: καφέ
    english: coffee
  tea:
    label: Tea
    target: τσάι
    english: tea
  herbal_tea:
    label: Herbal tea
    target: τσάι από βότανα
    english: herbal tea
  hot_chocolate:
    label: Hot chocolate
    target: ζεστή σοκολάτα
    english: hot chocolate
  orange_juice:
    label: Orange juice
    target: χυμό πορτοκάλι
    english: orange juice
  apple_juice:
    label: Apple juice
    target: χυμό μήλο
    english: apple juice
  cola:
    label: Cola
    target: κόκα κόλα
    english: cola
  beer:
    label: Beer
    target: μπίρα
    english: beer
  red_wine:
    label: Red wine
    target: κόκκινο κρασί
    english: red wine
  white_wine:
    label: White wine
    target: λευκό κρασί
    english: white wine
  plasters:
    label: Plasters
    target: τσιρότα
    english: plasters
  bandage:
    label: Bandage
    target: επίδεσμο
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: αντισηπτικό
    english: antiseptic
  thermometer:
    label: Thermometer
    target: θερμόμετρο
    english: a thermometer
  nappies:
    label: Nappies
    target: πάνες
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: μωρομάντιλα
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: βρεφικό γάλα
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: πιπίλα
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: ταμπόν
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: σερβιέτες
    english: sanitary towels
  condoms:
    label: Condoms
    target: προφυλακτικά
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: τεστ εγκυμοσύνης
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: αντηλιακό
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: εντομοαπωθητικό
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: οδοντόβουρτσα
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: οδοντόκρεμα
    english: toothpaste
  soap:
    label: Soap
    target: σαπούνι
    english: soap
  shampoo:
    label: Shampoo
    target: σαμπουάν
    english: shampoo
  deodorant:
    label: Deodorant
    target: αποσμητικό
    english: deodorant
  razor:
    label: Razor
    target: ξυραφάκι
    english: a razor
  tissues:
    label: Tissues
    target: χαρτομάντιλα
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: χαρτί υγείας
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: υγρό φακών επαφής
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: κολλύριο
    english: eye drops
  earplugs:
    label: Earplugs
    target: ωτοασπίδες
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: αντισηπτικό χεριών
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: μάσκα προστασίας
    english: a face mask
  fruit:
    label: Fruit
    target: φρούτα
    english: fruit
  vegetables:
    label: Vegetables
    target: λαχανικά
    english: vegetables
  ice_cream:
    label: Ice cream
    target: παγωτό
    english: ice cream
  pasta:
    label: Pasta
    target: ζυμαρικά
    english: pasta
  biscuit:
    label: Biscuits
    target: μπισκότα
    english: biscuits
  crisps:
    label: Crisps
    target: πατατάκια
    english: crisps
  olive_oil:
    label: Olive oil
    target: ελαιόλαδο
    english: olive oil
  jam:
    label: Jam
    target: μαρμελάδα
    english: jam
  tofu:
    label: Tofu
    target: τόφου
    english: tofu
  fish_stock:
    label: Fish stock
    target: ζωμό ψαριού
    english: fish stock
  meat_stock:
    label: Meat stock
    target: ζωμό κρέατος
    english: meat stock
  ice_cubes:
    label: Ice cubes
    target: παγάκια
    english: ice cubes
  shower_gel:
    label: Shower gel
    target: αφρόλουτρο
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: γαλάκτωμα για μετά τον ήλιο
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: βάλσαμο χειλιών
    english: lip balm
  comb:
    label: Comb
    target: χτένα
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: μπιμπερό
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: απορρυπαντικό ρούχων
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: σερβιέτες ακράτειας
    english: incontinence pads
  sweetener:
    label: Artificial sweetener
    target: γλυκαντικό
    english: artificial sweetener
