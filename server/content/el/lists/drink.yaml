label: Drink
picker: choice
default: coffee
wordCategories: [drink]
items:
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
  ice_cubes:
    label: Ice cubes
    target: παγάκια
    english: ice cubes
