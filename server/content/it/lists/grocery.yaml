label: Item
picker: choice
default: milk
wordCategories: [food, drink, toiletries]
typed:
  target: 'questo prodotto: {text}'
  english: 'this product: {text}'
items:
  milk:
    label: Milk
    target: il latte
    english: milk
  bread:
    label: Bread
    target: il pane
    english: bread
  egg:
    label: Eggs
    target: le uova
    english: eggs
  butter:
    label: Butter
    target: il burro
    english: butter
  cheese:
    label: Cheese
    target: il formaggio
    english: cheese
  yoghurt:
    label: Yoghurt
    target: lo yogurt
    english: yoghurt
  cream:
    label: Cream
    target: la panna
    english: cream
  pasta:
    label: Pasta
    target: la pasta
    english: pasta
  rice:
    label: Rice
    target: il riso
    english: rice
  flour:
    label: Flour
    target: la farina
    english: flour
  salt:
    label: Salt
    target: il sale
    english: salt
  sugar:
    label: Sugar
    target: lo zucchero
    english: sugar
  olive_oil:
    label: Olive oil
    target: l’olio d’oliva
    english: olive oil
  vinegar:
    label: Vinegar
    target: l’aceto
    english: vinegar
  honey:
    label: Honey
    target: il miele
    english: honey
  jam:
    label: Jam
    target: la marmellata
    english: jam
  breakfast_cereal:
    label: Breakfast cereal
    target: i cereali
    english: breakfast cereal
  chocolate:
    label: Chocolate
    target: il cioccolato
    english: chocolate
  fruit:
    label: Fruit
    target: la frutta
    english: fruit
  vegetables:
    label: Vegetables
    target: la verdura
    english: vegetables
  meat:
    label: Meat
    target: la carne
    english: meat
  chicken:
    label: Chicken
    target: il pollo
    english: chicken
  fish:
    label: Fish
    target: il pesce
    english: fish
  ham:
    label: Ham
    target: il prosciutto
    english: ham
  tuna:
    label: Tuna
    target: il tonno
    english: tuna
  coffee:
    label: Coffee
    target: il caffè
    english: coffee
  tea:
    label: Tea
    target: il tè
    english: tea
  still_water:
    label: Still water
    target: l’acqua naturale
    english: still water
  orange_juice:
    label: Orange juice
    target: il succo d’arancia
    english: orange juice
  beer:
    label: Beer
    target: la birra
    english: beer
  wine:
    label: Wine
    target: il vino
    english: wine
  oat_milk:
    label: Oat milk
    target: il latte di avena
    english: oat milk
  gluten_free_products:
    label: Gluten-free products
    target: i prodotti senza glutine
    english: gluten-free products
  lactose_free_products:
    label: Lactose-free products
    target: i prodotti senza lattosio
    english: lactose-free products
  toilet_paper:
    label: Toilet paper
    target: la carta igienica
    english: toilet paper
  toothpaste:
    label: Toothpaste
    target: il dentifricio
    english: toothpaste
  washing_up_liquid:
    label: Washing-up liquid
    target: il detersivo per i piatti
    english: washing-up liquid
  bin_bags:
    label: Bin bags
    target: i sacchi per la spazzatura
    english: bin bags
  biscuit:
    label: Biscuits
    target: i biscotti
    english: biscuits
  ice_cream:
    label: Ice cream
    target: il gelato
    english: ice cream
  crisps:
    label: Crisps
    target: le patatine in busta
    english: crisps
  tofu:
    label: Tofu
    target: il tofu
    english: tofu
  meat_stock:
    label: Meat stock
    target: il brodo di carne
    english: meat stock
  fish_stock:
    label: Fish stock
    target: il brodo di pesce
    english: fish stock
  ice_cubes:
    label: Ice cubes
    target: i cubetti di ghiaccio
    english: ice cubes
  shower_gel:
    label: Shower gel
    target: il bagnoschiuma
    english: shower gel
  laundry_detergent:
    label: Laundry detergent
    target: il detersivo per il bucato
    english: laundry detergent
  sweetener:
    label: Artificial sweetener
    target: il dolcificante
    english: artificial sweetener
