label: Without
picker: choice
default: onion
wordCategories: [food]
items:
  onion:
    label: Onion
    target: bez cibule
    english: without onion
  garlic:
    label: Garlic
    target: bez česneku
    english: without garlic
  tomato:
    label: Tomatoes
    target: bez rajčat
    english: without tomatoes
  cucumber:
    label: Cucumber
    target: bez okurky
    english: without cucumber
  sweet_pepper:
    label: Sweet peppers
    target: bez papriky
    english: without sweet peppers
  mushroom:
    label: Mushrooms
    target: bez hub
    english: without mushrooms
  olive:
    label: Olives
    target: bez oliv
    english: without olives
  cabbage:
    label: Cabbage
    target: bez zelí
    english: without cabbage
  potato:
    label: Potatoes
    target: bez brambor
    english: without potatoes
  celery:
    label: Celery
    target: bez celeru
    english: without celery
  chilli:
    label: Chilli
    target: bez chilli
    english: without chilli
  black_pepper:
    label: Black pepper
    target: bez pepře
    english: without black pepper
  coriander:
    label: Coriander
    target: bez koriandru
    english: without coriander
  parsley:
    label: Parsley
    target: bez petržele
    english: without parsley
  cinnamon:
    label: Cinnamon
    target: bez skořice
    english: without cinnamon
  salt:
    label: Salt
    target: bez soli
    english: without salt
  sugar:
    label: Sugar
    target: bez cukru
    english: without sugar
  mustard:
    label: Mustard
    target: bez hořčice
    english: without mustard
  mayonnaise:
    label: Mayonnaise
    target: bez majonézy
    english: without mayonnaise
  cheese:
    label: Cheese
    target: bez sýra
    english: without cheese
  butter:
    label: Butter
    target: bez másla
    english: without butter
  cream:
    label: Cream
    target: bez smetany
    english: without cream
  milk:
    label: Milk
    target: bez mléka
    english: without milk
  egg:
    label: Egg
    target: bez vejce
    english: without egg
  meat:
    label: Meat
    target: bez masa
    english: without meat
  ham:
    label: Ham
    target: bez šunky
    english: without ham
  bacon:
    label: Bacon
    target: bez slaniny
    english: without bacon
  lard:
    label: Lard
    target: bez sádla
    english: without lard
  anchovy:
    label: Anchovies
    target: bez ančoviček
    english: without anchovies
  tree_nuts:
    label: Tree nuts
    target: bez ořechů
    english: without tree nuts
  raisin:
    label: Raisins
    target: bez rozinek
    english: without raisins
  poppy_seed:
    label: Poppy seeds
    target: bez máku
    english: without poppy seeds
  honey:
    label: Honey
    target: bez medu
    english: without honey
  lemon:
    label: Lemon
    target: bez citronu
    english: without lemon
  bread:
    label: Bread
    target: bez chleba
    english: without bread
  horseradish:
    label: Horseradish
    target: bez křenu
    english: without horseradish
  caraway:
    label: Caraway
    target: bez kmínu
    english: without caraway
  dill:
    label: Dill
    target: bez kopru
    english: without dill
  sauce:
    label: Sauce
    target: bez omáčky
    english: without sauce
  whipped_cream:
    label: Whipped cream
    target: bez šlehačky
    english: without whipped cream
  ketchup:
    label: Ketchup
    target: bez kečupu
    english: without ketchup
  vegetables:
    label: Vegetables
    target: bez zeleniny
    english: without vegetables
  fruit:
    label: Fruit
    target: bez ovoce
    english: without fruit
  ice_cream:
    label: Ice cream
    target: bez zmrzliny
    english: without ice cream
