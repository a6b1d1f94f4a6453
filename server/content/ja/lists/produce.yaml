label: Food
picker: choice
default: tomato
wordCategories: [food]
items:
  this:
    target: これ
    pronunciation: kore
    english: this
  tomato:
    label: Tomatoes
    target: トマト
    pronunciation: tomato
    english: tomatoes
  strawberry:
    label: Strawberries
    target: いちご
    pronunciation: ichigo
    english: strawberries
  grape:
    label: Grapes
    target: ぶどう
    pronunciation: budō
    english: grapes
  cherry:
    label: Cherries
    target: さくらんぼ
    pronunciation: sakuranbo
    english: cherries
  apple:
    label: Apples
    target: りんご
    pronunciation: ringo
    english: apples
  peach:
    label: Peaches
    target: 桃
    pronunciation: momo
    audioText: もも
    english: peaches
  plum:
    label: Plums
    target: すもも
    pronunciation: sumomo
    english: plums
  chestnut:
    label: Chestnuts
    target: 栗
    pronunciation: kuri
    audioText: くり
    english: chestnuts
  potato:
    label: Potatoes
    target: じゃがいも
    pronunciation: jagaimo
    english: potatoes
  mushroom:
    label: Mushrooms
    target: きのこ
    pronunciation: kinoko
    english: mushrooms
  ginger:
    label: Ginger
    target: 生姜
    pronunciation: shōga
    audioText: しょうが
    english: ginger
  prawn:
    label: Prawns
    target: えび
    pronunciation: ebi
    english: prawns
  clam:
    label: Clams
    target: あさり
    pronunciation: asari
    english: clams
  tuna:
    label: Tuna
    target: まぐろ
    pronunciation: maguro
    english: tuna
  salmon:
    label: Salmon
    target: 鮭
    pronunciation: sake
    audioText: さけ
    english: salmon
  seaweed:
    label: Seaweed
    target: 海藻
    pronunciation: kaisō
    audioText: かいそう
    english: seaweed
  rice:
    label: Rice
    target: お米
    pronunciation: okome
    audioText: おこめ
    english: rice
