label: Food
picker: choice
default: onion
wordCategories: [food]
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
    target: κεράσια ή βύσσινα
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
    target: λεμόνι
    english: lemon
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
    target: ακτινίδιο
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
    target: κρεμμύδι
    english: onion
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
    target: μελιτζάνα
    english: aubergine
  courgette:
    label: Courgette
    target: κολοκυθάκι
    english: courgette
  cucumber:
    label: Cucumber
    target: αγγούρι
    english: cucumber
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
    target: αρακά ή μπιζέλια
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
  lupin:
    label: Lupin
    target: λούπινο
    english: lupin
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
    target: μουστάρδα ή σινάπι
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
  gluten:
    label: Gluten
    target: γλουτένη
    english: gluten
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
    target: λαρδί ή χοιρινό λίπος
    english: lard
  beef:
    label: Beef
    target: μοσχαρίσιο ή βοδινό κρέας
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
  horse_meat:
    label: Horse meat
    target: κρέας αλόγου
    english: horse meat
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
    target: σκουμπρί ή κολιό
    english: mackerel
  anchovy:
    label: Anchovies
    target: γαύρο ή αντζούγιες
    english: anchovies
  fish_roe:
    label: Fish roe
    target: αυγά ψαριού ή ταραμά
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
    target: αχιβάδες ή παρόμοια όστρακα
    english: clams
  oyster:
    label: Oysters
    target: στρείδια
    english: oysters
  squid:
    label: Squid
    target: καλαμάρι ή θράψαλο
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
  sulphites:
    label: Sulphites
    target: θειώδη
    english: sulphites
  msg:
    label: MSG
    target: γλουταμινικό νάτριο
    english: MSG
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
  sweetener:
    label: Artificial sweetener
    target: τεχνητά γλυκαντικά
    english: artificial sweetener
