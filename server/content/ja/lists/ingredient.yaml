label: Food
picker: choice
default: spring_onion
wordCategories: [food]
items:
  spring_onion:
    target: ねぎ
    pronunciation: negi
    english: spring onion
  wasabi:
    target: わさび
    pronunciation: wasabi
    english: wasabi
  bonito_flakes:
    target: かつお節
    pronunciation: katsuobushi
    audioText: かつおぶし
    english: bonito flakes
  natto:
    target: 納豆
    pronunciation: nattō
    english: nattō
  onion:
    label: Onion
    target: 玉ねぎ
    pronunciation: tamanegi
    audioText: たまねぎ
    english: onion
  garlic:
    label: Garlic
    target: にんにく
    pronunciation: ninniku
    english: garlic
  ginger:
    label: Ginger
    target: 生姜
    pronunciation: shōga
    audioText: しょうが
    english: ginger
  chilli:
    label: Chilli
    target: 唐辛子
    pronunciation: tōgarashi
    audioText: とうがらし
    english: chilli
  coriander:
    label: Coriander
    target: パクチー
    pronunciation: pakuchī
    english: coriander
  mushroom:
    label: Mushrooms
    target: きのこ
    pronunciation: kinoko
    english: mushrooms
  tomato:
    label: Tomatoes
    target: トマト
    pronunciation: tomato
    english: tomatoes
  cucumber:
    label: Cucumber
    target: きゅうり
    pronunciation: kyūri
    english: cucumber
  seaweed:
    label: Seaweed
    target: 海藻
    pronunciation: kaisō
    audioText: かいそう
    english: seaweed
  sesame:
    label: Sesame
    target: ごま
    pronunciation: goma
    english: sesame
  mustard:
    label: Mustard
    target: からしやマスタード
    pronunciation: karashi ya masutādo
    english: mustard
  mayonnaise:
    label: Mayonnaise
    target: マヨネーズ
    pronunciation: mayonēzu
    english: mayonnaise
  egg:
    label: Eggs
    target: 卵
    pronunciation: tamago
    english: eggs
  cheese:
    label: Cheese
    target: チーズ
    pronunciation: chīzu
    english: cheese
  butter:
    label: Butter
    target: バター
    pronunciation: batā
    english: butter
  cream:
    label: Cream
    target: 生クリーム
    pronunciation: namakurīmu
    audioText: なまくりーむ
    english: cream
  meat:
    label: Meat
    target: 肉
    pronunciation: niku
    audioText: にく
    english: meat
  pork:
    label: Pork
    target: 豚肉
    pronunciation: butaniku
    english: pork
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
  fish:
    label: Fish
    target: 魚
    pronunciation: sakana
    audioText: さかな
    english: fish
  fish_roe:
    label: Fish roe
    target: 魚卵
    pronunciation: gyoran
    audioText: ぎょらん
    english: fish roe
  prawn:
    label: Prawns
    target: えび
    pronunciation: ebi
    english: prawns
  squid:
    label: Squid
    target: いか
    pronunciation: ika
    english: squid
  octopus:
    label: Octopus
    target: たこ
    pronunciation: tako
    english: octopus
  peanuts:
    label: Peanuts
    target: ピーナッツ
    pronunciation: pīnattsu
    english: peanuts
  tree_nuts:
    label: Tree nuts
    target: ナッツ類
    pronunciation: nattsurui
    english: tree nuts
  soy_sauce:
    label: Soy sauce
    target: 醤油
    pronunciation: shōyu
    audioText: しょうゆ
    english: soy sauce
  salt:
    label: Salt
    target: 塩
    pronunciation: shio
    audioText: しお
    english: salt
  sugar:
    label: Sugar
    target: 砂糖
    pronunciation: satō
    audioText: さとう
    english: sugar
  vegetables:
    label: Vegetables
    target: 野菜
    pronunciation: yasai
    english: vegetables
  tofu:
    label: Tofu
    target: 豆腐
    pronunciation: tōfu
    english: tofu
  fish_stock:
    label: Fish stock
    target: 魚のだし
    pronunciation: sakana no dashi
    audioText: さかなのだし
    english: fish stock
  meat_stock:
    label: Meat stock
    target: 肉のだし
    pronunciation: niku no dashi
    english: meat stock
