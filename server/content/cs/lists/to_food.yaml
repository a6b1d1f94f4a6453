label: Food
picker: choice
default: peanuts
wordCategories: [food]
items:
  apple:
    label: Apples
    target: na jablka
    english: to apples
  pear:
    label: Pears
    target: na hrušky
    english: to pears
  peach:
    label: Peaches
    target: na broskve
    english: to peaches
  apricot:
    label: Apricots
    target: na meruňky
    english: to apricots
  cherry:
    label: Cherries
    target: na třešně a višně
    english: to cherries
  plum:
    label: Plums
    target: na švestky a slívy
    english: to plums
  strawberry:
    label: Strawberries
    target: na jahody
    english: to strawberries
  raspberry:
    label: Raspberries
    target: na maliny
    english: to raspberries
  grape:
    label: Grapes
    target: na hroznové víno
    english: to grapes
  orange:
    label: Oranges
    target: na pomeranče
    english: to oranges
  lemon:
    label: Lemon
    target: na citron
    english: to lemon
  grapefruit:
    label: Grapefruit
    target: na grapefruit
    english: to grapefruit
  citrus_fruit:
    label: Citrus fruit
    target: na citrusy
    english: to citrus fruit
  banana:
    label: Bananas
    target: na banány
    english: to bananas
  kiwi:
    label: Kiwi fruit
    target: na kiwi
    english: to kiwi fruit
  mango:
    label: Mango
    target: na mango
    english: to mango
  pineapple:
    label: Pineapple
    target: na ananas
    english: to pineapple
  melon:
    label: Melon
    target: na cukrový meloun
    english: to melon
  watermelon:
    label: Watermelon
    target: na vodní meloun
    english: to watermelon
  fig:
    label: Figs
    target: na fíky
    english: to figs
  raisin:
    label: Raisins
    target: na rozinky
    english: to raisins
  coconut:
    label: Coconut
    target: na kokos
    english: to coconut
  avocado:
    label: Avocado
    target: na avokádo
    english: to avocado
  tomato:
    label: Tomatoes
    target: na rajčata
    english: to tomatoes
  potato:
    label: Potatoes
    target: na brambory
    english: to potatoes
  carrot:
    label: Carrots
    target: na mrkev
    english: to carrots
  onion:
    label: Onion
    target: na cibuli
    english: to onion
  garlic:
    label: Garlic
    target: na česnek
    english: to garlic
  leek:
    label: Leeks
    target: na pórek
    english: to leeks
  sweet_pepper:
    label: Sweet peppers
    target: na papriky
    english: to sweet peppers
  aubergine:
    label: Aubergine
    target: na lilek
    english: to aubergine
  courgette:
    label: Courgette
    target: na cuketu
    english: to courgette
  cucumber:
    label: Cucumber
    target: na okurku
    english: to cucumber
  lettuce:
    label: Lettuce
    target: na listový salát
    english: to lettuce
  spinach:
    label: Spinach
    target: na špenát
    english: to spinach
  cabbage:
    label: Cabbage
    target: na zelí a kapustu
    english: to cabbage
  broccoli:
    label: Broccoli
    target: na brokolici
    english: to broccoli
  asparagus:
    label: Asparagus
    target: na chřest
    english: to asparagus
  beetroot:
    label: Beetroot
    target: na červenou řepu
    english: to beetroot
  pumpkin:
    label: Pumpkin
    target: na dýni
    english: to pumpkin
  yam:
    label: Yam
    target: na jamy
    english: to yam
  celery:
    label: Celery
    target: na celer
    english: to celery
  mushroom:
    label: Mushrooms
    target: na houby včetně žampionů
    english: to mushrooms
  olive:
    label: Olives
    target: na olivy
    english: to olives
  seaweed:
    label: Seaweed
    target: na mořské řasy
    english: to seaweed
  pulses:
    label: Pulses
    target: na luštěniny
    english: to pulses
  bean:
    label: Beans
    target: na fazole a fazolky
    english: to beans
  broad_bean:
    label: Broad beans
    target: na boby
    english: to broad beans
  pea:
    label: Peas
    target: na hrách a hrášek
    english: to peas
  chickpea:
    label: Chickpeas
    target: na cizrnu
    english: to chickpeas
  lentil:
    label: Lentils
    target: na čočku
    english: to lentils
  soy:
    label: Soya
    target: na sóju
    english: to soya
  soy_sauce:
    label: Soy sauce
    target: na sójovou omáčku
    english: to soy sauce
  lupin:
    label: Lupin
    target: na vlčí bob neboli lupinu
    english: to lupin
  peanuts:
    label: Peanuts
    target: na arašídy
    english: to peanuts
  tree_nuts:
    label: Tree nuts
    target: na ořechy
    english: to tree nuts
  almond:
    label: Almonds
    target: na mandle
    english: to almonds
  hazelnut:
    label: Hazelnuts
    target: na lískové ořechy
    english: to hazelnuts
  walnut:
    label: Walnuts
    target: na vlašské ořechy
    english: to walnuts
  cashew:
    label: Cashews
    target: na kešu
    english: to cashews
  pistachio:
    label: Pistachios
    target: na pistácie
    english: to pistachios
  pecan:
    label: Pecans
    target: na pekanové ořechy
    english: to pecans
  brazil_nut:
    label: Brazil nuts
    target: na para ořechy
    english: to Brazil nuts
  macadamia:
    label: Macadamia nuts
    target: na makadamové ořechy
    english: to macadamia nuts
  pine_nut:
    label: Pine nuts
    target: na piniové oříšky
    english: to pine nuts
  chestnut:
    label: Chestnuts
    target: na jedlé kaštany
    english: to chestnuts
  sesame:
    label: Sesame
    target: na sezam
    english: to sesame
  sunflower_seed:
    label: Sunflower seeds
    target: na slunečnicová semínka
    english: to sunflower seeds
  poppy_seed:
    label: Poppy seeds
    target: na mák
    english: to poppy seeds
  mustard:
    label: Mustard
    target: na hořčici
    english: to mustard
  chilli:
    label: Chilli
    target: na chilli
    english: to chilli
  black_pepper:
    label: Black pepper
    target: na černý pepř
    english: to black pepper
  coriander:
    label: Coriander
    target: na koriandr
    english: to coriander
  parsley:
    label: Parsley
    target: na petržel
    english: to parsley
  cinnamon:
    label: Cinnamon
    target: na skořici
    english: to cinnamon
  ginger:
    label: Ginger
    target: na zázvor
    english: to ginger
  salt:
    label: Salt
    target: na sůl
    english: to salt
  sugar:
    label: Sugar
    target: na cukr
    english: to sugar
  gluten:
    label: Gluten
    target: na lepek
    english: to gluten
  wheat:
    label: Wheat
    target: na pšenici
    english: to wheat
  barley:
    label: Barley
    target: na ječmen
    english: to barley
  rye:
    label: Rye
    target: na žito
    english: to rye
  oats:
    label: Oats
    target: na oves
    english: to oats
  buckwheat:
    label: Buckwheat
    target: na pohanku
    english: to buckwheat
  maize:
    label: Maize
    target: na kukuřici
    english: to maize
  rice:
    label: Rice
    target: na rýži
    english: to rice
  bread:
    label: Bread
    target: na chléb a pečivo
    english: to bread
  yeast:
    label: Yeast
    target: na droždí a kvasnice
    english: to yeast
  meat:
    label: Meat
    target: na maso
    english: to meat
  pork:
    label: Pork
    target: na vepřové maso
    english: to pork
  ham:
    label: Ham
    target: na šunku
    english: to ham
  bacon:
    label: Bacon
    target: na slaninu a špek
    english: to bacon
  lard:
    label: Lard
    target: na sádlo
    english: to lard
  beef:
    label: Beef
    target: na hovězí maso
    english: to beef
  veal:
    label: Veal
    target: na telecí maso
    english: to veal
  lamb:
    label: Lamb
    target: na jehněčí a skopové maso
    english: to lamb
  chicken:
    label: Chicken
    target: na kuřecí maso
    english: to chicken
  duck:
    label: Duck
    target: na kachní maso
    english: to duck
  horse_meat:
    label: Horse meat
    target: na koňské maso
    english: to horse meat
  offal:
    label: Offal
    target: na vnitřnosti
    english: to offal
  gelatine:
    label: Gelatine
    target: na želatinu
    english: to gelatine
  fish:
    label: Fish
    target: na ryby
    english: to fish
  salmon:
    label: Salmon
    target: na lososa
    english: to salmon
  tuna:
    label: Tuna
    target: na tuňáka
    english: to tuna
  cod:
    label: Cod
    target: na tresku
    english: to cod
  mackerel:
    label: Mackerel
    target: na makrelu
    english: to mackerel
  anchovy:
    label: Anchovies
    target: na ančovičky a sardele
    english: to anchovies
  fish_roe:
    label: Fish roe
    target: na jikry a kaviár
    english: to fish roe
  shellfish:
    label: Shellfish
    target: na korýše a měkkýše
    english: to shellfish
  prawn:
    label: Prawns
    target: na krevety
    english: to prawns
  crab:
    label: Crab
    target: na kraby
    english: to crab
  lobster:
    label: Lobster
    target: na humry
    english: to lobster
  mussel:
    label: Mussels
    target: na slávky
    english: to mussels
  clam:
    label: Clams
    target: na mušle
    english: to clams
  oyster:
    label: Oysters
    target: na ústřice
    english: to oysters
  squid:
    label: Squid
    target: na kalamáry a olihně
    english: to squid
  octopus:
    label: Octopus
    target: na chobotnici
    english: to octopus
  milk:
    label: Milk
    target: na mléko
    english: to milk
  cheese:
    label: Cheese
    target: na sýr
    english: to cheese
  butter:
    label: Butter
    target: na máslo
    english: to butter
  cream:
    label: Cream
    target: na smetanu a šlehačku
    english: to cream
  yoghurt:
    label: Yoghurt
    target: na jogurt
    english: to yoghurt
  egg:
    label: Eggs
    target: na vejce
    english: to eggs
  mayonnaise:
    label: Mayonnaise
    target: na majonézu
    english: to mayonnaise
  honey:
    label: Honey
    target: na med
    english: to honey
  chocolate:
    label: Chocolate
    target: na čokoládu
    english: to chocolate
  vinegar:
    label: Vinegar
    target: na ocet
    english: to vinegar
  sulphites:
    label: Sulphites
    target: na siřičitany
    english: to sulphites
  msg:
    label: MSG
    target: na glutaman sodný
    english: to MSG
  fruit:
    label: Fruit
    target: na ovoce
    english: to fruit
  vegetables:
    label: Vegetables
    target: na zeleninu
    english: to vegetables
  olive_oil:
    label: Olive oil
    target: na olivový olej
    english: to olive oil
  tofu:
    label: Tofu
    target: na tofu
    english: to tofu
  fish_stock:
    label: Fish stock
    target: na rybí vývar
    english: to fish stock
  meat_stock:
    label: Meat stock
    target: na masový vývar
    english: to meat stock
  sweetener:
    label: Artificial sweetener
    target: na umělá sladidla
    english: to artificial sweeteners
