label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: Tシャツ
    pronunciation: tīshatsu
    audioText: ティーシャツ
    english: a T-shirt
  shirt:
    label: Shirt
    target: シャツ
    pronunciation: shatsu
    english: a shirt
  jumper:
    label: Jumper
    target: セーター
    pronunciation: sētā
    english: a jumper
  jacket:
    label: Jacket
    target: ジャケット
    pronunciation: jaketto
    english: a jacket
  coat:
    label: Coat
    target: コート
    pronunciation: kōto
    english: a coat
  raincoat:
    label: Raincoat
    target: レインコート
    pronunciation: reinkōto
    english: a raincoat
  trousers:
    label: Trousers
    target: ズボン
    pronunciation: zubon
    english: trousers
  jeans:
    label: Jeans
    target: ジーンズ
    pronunciation: jīnzu
    english: jeans
  shorts:
    label: Shorts
    target: ショートパンツ
    pronunciation: shōto pantsu
    english: shorts
  skirt:
    label: Skirt
    target: スカート
    pronunciation: sukāto
    english: a skirt
  dress:
    label: Dress
    target: ワンピース
    pronunciation: wanpīsu
    english: a dress
  underwear:
    label: Underwear
    target: 下着
    pronunciation: shitagi
    audioText: したぎ
    english: underwear
  bra:
    label: Bra
    target: ブラジャー
    pronunciation: burajā
    english: a bra
  socks:
    label: Socks
    target: 靴下
    pronunciation: kutsushita
    audioText: くつした
    english: socks
  shoes:
    label: Shoes
    target: 靴
    pronunciation: kutsu
    audioText: くつ
    english: shoes
  trainers:
    label: Trainers
    target: スニーカー
    pronunciation: sunīkā
    english: trainers
  sandals:
    label: Sandals
    target: サンダル
    pronunciation: sandaru
    english: sandals
  boots:
    label: Boots
    target: ブーツ
    pronunciation: būtsu
    english: boots
  swimsuit:
    label: Swimsuit
    target: 水着
    pronunciation: mizugi
    audioText: みずぎ
    english: a swimsuit
  hat:
    label: Hat
    target: 帽子
    pronunciation: bōshi
    audioText: ぼうし
    english: a hat
  scarf:
    label: Scarf
    target: マフラー
    pronunciation: mafurā
    english: a scarf
  gloves:
    label: Gloves
    target: 手袋
    pronunciation: tebukuro
    audioText: てぶくろ
    english: gloves
  belt:
    label: Belt
    target: ベルト
    pronunciation: beruto
    english: a belt
  yukata:
    target: 浴衣
    pronunciation: yukata
    audioText: ゆかた
    english: a yukata
  helmet:
    label: Helmet
    target: ヘルメット
    pronunciation: herumetto
    english: a helmet
  ski_boots:
    label: Ski boots
    target: スキーブーツ
    pronunciation: sukī būtsu
    english: ski boots
