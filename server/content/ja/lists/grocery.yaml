label: Food
picker: choice
default: milk
wordCategories: [food, drink]
items:
  milk:
    label: Milk
    target: 牛乳
    pronunciation: gyūnyū
    audioText: ぎゅうにゅう
    english: milk
  bread:
    label: Bread
    target: パン
    pronunciation: pan
    english: bread
  egg:
    label: Eggs
    target: 卵
    pronunciation: tamago
    english: eggs
  butter:
    label: Butter
    target: バター
    pronunciation: batā
    english: butter
  cheese:
    label: Cheese
    target: チーズ
    pronunciation: chīzu
    english: cheese
  yoghurt:
    label: Yoghurt
    target: ヨーグルト
    pronunciation: yōguruto
    english: yoghurt
  rice:
    label: Rice
    target: お米
    pronunciation: okome
    audioText: おこめ
    english: rice
  meat:
    label: Meat
    target: 肉
    pronunciation: niku
    audioText: にく
    english: meat
  chicken:
    label: Chicken
    target: 鶏肉
    pronunciation: toriniku
    audioText: とりにく
    english: chicken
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
  ham:
    label: Ham
    target: ハム
    pronunciation: hamu
    english: ham
  fish:
    label: Fish
    target: 魚
    pronunciation: sakana
    audioText: さかな
    english: fish
  apple:
    label: Apples
    target: りんご
    pronunciation: ringo
    english: apples
  banana:
    label: Bananas
    target: バナナ
    pronunciation: banana
    english: bananas
  tomato:
    label: Tomatoes
    target: トマト
    pronunciation: tomato
    english: tomatoes
  potato:
    label: Potatoes
    target: じゃがいも
    pronunciation: jagaimo
    english: potatoes
  onion:
    label: Onions
    target: 玉ねぎ
    pronunciation: tamanegi
    audioText: たまねぎ
    english: onions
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
  soy_sauce:
    label: Soy sauce
    target: 醤油
    pronunciation: shōyu
    audioText: しょうゆ
    english: soy sauce
  honey:
    label: Honey
    target: 蜂蜜
    pronunciation: hachimitsu
    audioText: ハチミツ
    english: honey
  chocolate:
    label: Chocolate
    target: チョコレート
    pronunciation: chokorēto
    english: chocolate
  oats:
    label: Oats
    target: オートミール
    pronunciation: ōtomīru
    english: oats
  still_water:
    label: Still water
    target: 炭酸なしの水
    pronunciation: tansan nashi no mizu
    audioText: たんさんなしのみず
    english: still water
  sparkling_water:
    label: Sparkling water
    target: 炭酸水
    pronunciation: tansansui
    audioText: たんさんすい
    english: sparkling water
  coffee:
    label: Coffee
    target: コーヒー
    pronunciation: kōhī
    english: coffee
  tea:
    label: Tea
    target: 紅茶
    pronunciation: kōcha
    audioText: こうちゃ
    english: tea
  orange_juice:
    label: Orange juice
    target: オレンジジュース
    pronunciation: orenji jūsu
    english: orange juice
  beer:
    label: Beer
    target: ビール
    pronunciation: bīru
    english: beer
  red_wine:
    label: Red wine
    target: 赤ワイン
    pronunciation: akawain
    audioText: あかわいん
    english: red wine
  white_wine:
    label: White wine
    target: 白ワイン
    pronunciation: shiro wain
    audioText: しろワイン
    english: white wine
  fruit:
    label: Fruit
    target: 果物
    pronunciation: kudamono
    audioText: くだもの
    english: fruit
  vegetables:
    label: Vegetables
    target: 野菜
    pronunciation: yasai
    english: vegetables
  ice_cream:
    label: Ice cream
    target: アイスクリーム
    pronunciation: aisukurīmu
    english: ice cream
  pasta:
    label: Pasta
    target: パスタ
    pronunciation: pasuta
    english: pasta
  biscuit:
    label: Biscuits
    target: クッキー
    pronunciation: kukkī
    english: biscuits
  crisps:
    label: Crisps
    target: ポテトチップス
    pronunciation: poteto chippusu
    english: crisps
  olive_oil:
    label: Olive oil
    target: オリーブオイル
    pronunciation: orību oiru
    english: olive oil
  jam:
    label: Jam
    target: ジャム
    pronunciation: jamu
    english: jam
  tofu:
    label: Tofu
    target: 豆腐
    pronunciation: tōfu
    english: tofu
  ice_cubes:
    label: Ice cubes
    target: 氷
    pronunciation: kōri
    audioText: こおり
    english: ice cubes
  sweetener:
    label: Artificial sweetener
    target: 人工甘味料
    pronunciation: jinkō kanmiryō
    english: artificial sweetener
