label: Food
picker: choice
default: this
wordCategories: [food]
items:
  this:
    target: これ
    pronunciation: kore
    english: this
  ham:
    label: Ham
    target: ハム
    pronunciation: hamu
    english: ham
  bacon:
    label: Bacon
    target: ベーコン
    pronunciation: bēkon
    english: bacon
  cheese:
    label: Cheese
    target: チーズ
    pronunciation: chīzu
    english: cheese
  beef:
    label: Beef
    target: 牛肉
    pronunciation: gyūniku
    audioText: ぎゅうにく
    english: beef
  pork:
    label: Pork
    target: 豚肉
    pronunciation: butaniku
    english: pork
  chicken:
    label: Chicken
    target: 鶏肉
    pronunciation: toriniku
    audioText: とりにく
    english: chicken
  salmon:
    label: Salmon
    target: 鮭
    pronunciation: sake
    audioText: さけ
    english: salmon
  tuna:
    label: Tuna
    target: まぐろ
    pronunciation: maguro
    english: tuna
  prawn:
    label: Prawns
    target: えび
    pronunciation: ebi
    english: prawns
