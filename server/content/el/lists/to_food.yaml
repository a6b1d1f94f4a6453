label: Food
picker: choice
default: peanuts
wordCategories: [food]
items:
  apple:
    label: Apples
    target: στα μήλα
    english: apples
  pear:
    label: Pears
    target: στα αχλάδια
    english: pears
  peach:
    label: Peaches
    target: στα ροδάκινα
    english: peaches
  apricot:
    label: Apricots
    target: στα βερίκοκα
    english: apricots
  cherry:
    label: Cherries
    target: στα κεράσια και στα βύσσινα
    english: cherries
  plum:
    label: Plums
    target: στα δαμάσκηνα
    english: plums
  strawberry:
    label: Strawberries
    target: στις φράουλες
    english: strawberries
  raspberry:
    label: Raspberries
    target: στα σμέουρα
    english: raspberries
  grape:
    label: Grapes
    target: στα σταφύλια
    english: grapes
  orange:
    label: Oranges
    target: στα πορτοκάλια
    english: oranges
  lemon:
    label: Lemon
    target: στο λεμόνι
    english: lemon
  grapefruit:
    label: Grapefruit
    target: στο γκρέιπφρουτ
    english: grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: στα εσπεριδοειδή
    english: citrus fruit
  banana:
    label: Bananas
    target: στις μπανάνες
    english: bananas
  kiwi:
    label: Kiwi fruit
    target: στο ακτινίδιο
    english: kiwi fruit
  mango:
    label: Mango
    target: στο μάνγκο
    english: mango
  pineapple:
    label: Pineapple
    target: στον ανανά
    english: pineapple
  melon:
    label: Melon
    target: στο πεπόνι
    english: melon
  watermelon:
    label: Watermelon
    target: στο καρπούζι
    english: watermelon
  fig:
    label: Figs
    target: στα σύκα
    english: figs
  raisin:
    label: Raisins
    target: στις σταφίδες
    english: raisins
  coconut:
    label: Coconut
    target: στην καρύδα
    english: coconut
  avocado:
    label: Avocado
    target: στο αβοκάντο
    english: avocado
  tomato:
    label: Tomatoes
    target: στις ντομάτες
    english: tomatoes
  potato:
    label: Potatoes
    target: στις πατάτες
    english: potatoes
  carrot:
    label: Carrots
    target: στα καρότα
    english: carrots
  onion:
    label: Onion
    target: στο κρεμμύδι
    english: onion
  garlic:
    label: Garlic
    target: στο σκόρδο
    english: garlic
  leek:
    label: Leeks
    target: στα πράσα
    english: leeks
  sweet_pepper:
    label: Sweet peppers
    target: στις πιπεριές
    english: sweet peppers
  aubergine:
    label: Aubergine
    target: στη μελιτζάνα
    english: aubergine
  courgette:
    label: Courgette
    target: στο κολοκυθάκι
    english: courgette
  cucumber:
    label: Cucumber
    target: στο αγγούρι
    english: cucumber
  lettuce:
    label: Lettuce
    target: στο μαρούλι
    english: lettuce
  spinach:
    label: Spinach
    target: στο σπανάκι
    english: spinach
  cabbage:
    label: Cabbage
    target: στο λάχανο
    english: cabbage
  broccoli:
    label: Broccoli
    target: στο μπρόκολο
    english: broccoli
  asparagus:
    label: Asparagus
    target: στα σπαράγγια
    english: asparagus
  beetroot:
    label: Beetroot
    target: στο παντζάρι
    english: beetroot
  pumpkin:
    label: Pumpkin
    target: στην κολοκύθα
    english: pumpkin
  yam:
    label: Yam
    target: στο γιαμ
    english: yam
  celery:
    label: Celery
    target: στο σέλινο
    english: celery
  mushroom:
    label: Mushrooms
    target: στα μανιτάρια
    english: mushrooms
  olive:
    label: Olives
    target: στις ελιές
    english: olives
  seaweed:
    label: Seaweed
    target: στα φύκια
    english: seaweed
  pulses:
    label: Pulses
    target: στα όσπρια
    english: pulses
  bean:
    label: Beans
    target: στα φασόλια
    english: beans
  broad_bean:
    label: Broad beans
    target: στα κουκιά
    english: broad beans
  pea:
    label: Peas
    target: στον αρακά και στα μπιζέλια
    english: peas
  chickpea:
    label: Chickpeas
    target: στα ρεβίθια
    english: chickpeas
  lentil:
    label: Lentils
    target: στις φακές
    english: lentils
  soy:
    label: Soya
    target: στη σόγια
    english: soya
  soy_sauce:
    label: Soy sauce
    target: στη σάλτσα σόγιας
    english: soy sauce
  lupin:
    label: Lupin
    target: στο λούπινο
    english: lupin
  peanuts:
    label: Peanuts
    target: στα αράπικα φιστίκια
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: στους ξηρούς καρπούς
    english: tree nuts
  almond:
    label: Almonds
    target: στα αμύγδαλα
    english: almonds
  hazelnut:
    label: Hazelnuts
    target: στα φουντούκια
    english: hazelnuts
  walnut:
    label: Walnuts
    target: στα καρύδια
    english: walnuts
  cashew:
    label: Cashews
    target: στα κάσιους
    english: cashews
  pistachio:
    label: Pistachios
    target: στα φιστίκια Αιγίνης
    english: pistachios
  pecan:
    label: Pecans
    target: στα πεκάν
    english: pecans
  brazil_nut:
    label: Brazil nuts
    target: στα καρύδια Βραζιλίας
    english: Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: στα μακαντέμια
    english: macadamia nuts
  pine_nut:
    label: Pine nuts
    target: στο κουκουνάρι
    english: pine nuts
  chestnut:
    label: Chestnuts
    target: στα κάστανα
    english: chestnuts
  sesame:
    label: Sesame
    target: στο σουσάμι
    english: sesame
  sunflower_seed:
    label: Sunflower seeds
    target: στους ηλιόσπορους
    english: sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: στον παπαρουνόσπορο
    english: poppy seeds
  mustard:
    label: Mustard
    target: στη μουστάρδα και στο σινάπι
    english: mustard
  chilli:
    label: Chilli
    target: στην καυτερή πιπεριά
    english: chilli
  black_pepper:
    label: Black pepper
    target: στο μαύρο πιπέρι
    english: black pepper
  coriander:
    label: Coriander
    target: στον κόλιανδρο
    english: coriander
  parsley:
    label: Parsley
    target: στον μαϊντανό
    english: parsley
  cinnamon:
    label: Cinnamon
    target: στην κανέλα
    english: cinnamon
  ginger:
    label: Ginger
    target: στο τζίντζερ
    english: ginger
  sugar:
    label: Sugar
    target: στη ζάχαρη
    english: sugar
  gluten:
    label: Gluten
    target: στη γλουτένη
    english: gluten
  wheat:
    label: Wheat
    target: στο σιτάρι
    english: wheat
  barley:
    label: Barley
    target: στο κριθάρι
    english: barley
  rye:
    label: Rye
    target: στη σίκαλη
    english: rye
  oats:
    label: Oats
    target: στη βρώμη
    english: oats
  buckwheat:
    label: Buckwheat
    target: στο φαγόπυρο
    english: buckwheat
  maize:
    label: Maize
    target: στο καλαμπόκι
    english: maize
  rice:
    label: Rice
    target: στο ρύζι
    english: rice
  bread:
    label: Bread
    target: στο ψωμί
    english: bread
  yeast:
    label: Yeast
    target: στη μαγιά
    english: yeast
  meat:
    label: Meat
    target: στο κρέας
    english: meat
  pork:
    label: Pork
    target: στο χοιρινό
    english: pork
  ham:
    label: Ham
    target: στο ζαμπόν
    english: ham
  bacon:
    label: Bacon
    target: στο μπέικον
    english: bacon
  lard:
    label: Lard
    target: στο λαρδί και στο χοιρινό λίπος
    english: lard
  beef:
    label: Beef
    target: στο μοσχαρίσιο και στο βοδινό κρέας
    english: beef
  veal:
    label: Veal
    target: στο μοσχάρι
    english: veal
  lamb:
    label: Lamb
    target: στο αρνί
    english: lamb
  chicken:
    label: Chicken
    target: στο κοτόπουλο
    english: chicken
  duck:
    label: Duck
    target: στην πάπια
    english: duck
  horse_meat:
    label: Horse meat
    target: στο κρέας αλόγου
    english: horse meat
  offal:
    label: Offal
    target: στα εντόσθια
    english: offal
  gelatine:
    label: Gelatine
    target: στη ζελατίνη
    english: gelatine
  fish:
    label: Fish
    target: στο ψάρι
    english: fish
  salmon:
    label: Salmon
    target: στον σολομό
    english: salmon
  tuna:
    label: Tuna
    target: στον τόνο
    english: tuna
  cod:
    label: Cod
    target: στον μπακαλιάρο
    english: cod
  mackerel:
    label: Mackerel
    target: στο σκουμπρί και στον κολιό
    english: mackerel
  anchovy:
    label: Anchovies
    target: στον γαύρο και στις αντζούγιες
    english: anchovies
  fish_roe:
    label: Fish roe
    target: στα αυγά ψαριού και στον ταραμά
    english: fish roe
  shellfish:
    label: Shellfish
    target: στα θαλασσινά
    english: shellfish
  prawn:
    label: Prawns
    target: στις γαρίδες
    english: prawns
  crab:
    label: Crab
    target: στο καβούρι
    english: crab
  lobster:
    label: Lobster
    target: στον αστακό
    english: lobster
  mussel:
    label: Mussels
    target: στα μύδια
    english: mussels
  clam:
    label: Clams
    target: στις αχιβάδες και στα παρόμοια όστρακα
    english: clams
  oyster:
    label: Oysters
    target: στα στρείδια
    english: oysters
  squid:
    label: Squid
    target: στο καλαμάρι και στο θράψαλο
    english: squid
  octopus:
    label: Octopus
    target: στο χταπόδι
    english: octopus
  milk:
    label: Milk
    target: στο γάλα
    english: milk
  cheese:
    label: Cheese
    target: στο τυρί
    english: cheese
  butter:
    label: Butter
    target: στο βούτυρο
    english: butter
  cream:
    label: Cream
    target: στην κρέμα γάλακτος
    english: cream
  yoghurt:
    label: Yoghurt
    target: στο γιαούρτι
    english: yoghurt
  egg:
    label: Eggs
    target: στα αυγά
    english: eggs
  mayonnaise:
    label: Mayonnaise
    target: στη μαγιονέζα
    english: mayonnaise
  honey:
    label: Honey
    target: στο μέλι
    english: honey
  chocolate:
    label: Chocolate
    target: στη σοκολάτα
    english: chocolate
  vinegar:
    label: Vinegar
    target: στο ξίδι
    english: vinegar
  sulphites:
    label: Sulphites
    target: στα θειώδη
    english: sulphites
  msg:
    label: MSG
    target: στο γλουταμινικό νάτριο
    english: MSG
  fruit:
    label: Fruit
    target: στα φρούτα
    english: fruit
  vegetables:
    label: Vegetables
    target: στα λαχανικά
    english: vegetables
  ice_cream:
    label: Ice cream
    target: στο παγωτό
    english: ice cream
  pasta:
    label: Pasta
    target: στα ζυμαρικά
    english: pasta
  biscuit:
    label: Biscuits
    target: στα μπισκότα
    english: biscuits
  olive_oil:
    label: Olive oil
    target: στο ελαιόλαδο
    english: olive oil
  jam:
    label: Jam
    target: στη μαρμελάδα
    english: jam
  tofu:
    label: Tofu
    target: στο τόφου
    english: tofu
  fish_stock:
    label: Fish stock
    target: στον ζωμό ψαριού
    english: fish stock
  meat_stock:
    label: Meat stock
    target: στον ζωμό κρέατος
    english: meat stock
  sweetener:
    label: Artificial sweetener
    target: στα τεχνητά γλυκαντικά
    english: artificial sweetener
