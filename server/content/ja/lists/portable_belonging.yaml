label: Item
picker: choice
default: wallet
wordCategories: [belongings]
items:
  bag:
    target: かばん
    pronunciation: kaban
    english: bag
  passport:
    label: Passport
    target: パスポート
    pronunciation: pasupōto
    english: passport
  identity_card:
    label: Identity card
    target: 身分証明書
    pronunciation: mibun shōmeisho
    audioText: みぶんしょうめいしょ
    english: identity card
  driving_licence:
    label: Driving licence
    target: 運転免許証
    pronunciation: unten menkyoshō
    audioText: うんてんめんきょしょう
    english: driving licence
  wallet:
    label: Wallet
    target: 財布
    pronunciation: saifu
    audioText: さいふ
    english: wallet
  bank_card:
    label: Bank card
    target: 銀行のカード
    pronunciation: ginkō no kādo
    audioText: ぎんこうのカード
    english: bank card
  cash:
    label: Cash
    target: 現金
    pronunciation: genkin
    audioText: げんきん
    english: cash
  phone:
    label: Phone
    target: 携帯電話
    pronunciation: keitai denwa
    audioText: けいたいでんわ
    english: phone
  charger:
    label: Charger
    target: 充電器
    pronunciation: jūdenki
    audioText: じゅうでんき
    english: charger
  power_bank:
    label: Power bank
    target: モバイルバッテリー
    pronunciation: mobairu batterī
    english: power bank
  laptop:
    label: Laptop
    target: ノートパソコン
    pronunciation: nōto pasokon
    english: laptop
  tablet_computer:
    label: Tablet computer
    target: タブレット
    pronunciation: taburetto
    english: tablet computer
  camera:
    label: Camera
    target: カメラ
    pronunciation: kamera
    english: camera
  headphones:
    label: Headphones
    target: ヘッドホン
    pronunciation: heddohon
    english: headphones
  handbag:
    label: Handbag
    target: ハンドバッグ
    pronunciation: handobaggu
    english: handbag
  rucksack:
    label: Rucksack
    target: リュック
    pronunciation: ryukku
    english: rucksack
  suitcase:
    label: Suitcase
    target: スーツケース
    pronunciation: sūtsukēsu
    english: suitcase
  keys:
    label: Keys
    target: 鍵
    pronunciation: kagi
    audioText: かぎ
    english: keys
  ticket:
    label: Ticket
    target: チケット
    pronunciation: chiketto
    english: ticket
  glasses:
    label: Glasses
    target: 眼鏡
    pronunciation: megane
    audioText: めがね
    english: glasses
  sunglasses:
    label: Sunglasses
    target: サングラス
    pronunciation: sangurasu
    english: sunglasses
  watch:
    label: Watch
    target: 腕時計
    pronunciation: udedokei
    audioText: うでどけい
    english: watch
  ring:
    label: Ring
    target: 指輪
    pronunciation: yubiwa
    audioText: ゆびわ
    english: ring
  umbrella:
    label: Umbrella
    target: 傘
    pronunciation: kasa
    audioText: かさ
    english: umbrella
  pushchair:
    label: Pushchair
    target: ベビーカー
    pronunciation: bebīkā
    english: pushchair
  walking_stick:
    label: Walking stick
    target: 杖
    pronunciation: tsue
    audioText: つえ
    english: walking stick
  hearing_aid:
    label: Hearing aid
    target: 補聴器
    pronunciation: hochōki
    audioText: ほちょうき
    english: hearing aid
  car_key:
    label: Car key
    target: 車の鍵
    pronunciation: kuruma no kagi
    english: car key
  water_bottle:
    label: Water bottle
    target: 水筒
    pronunciation: suitō
    english: water bottle
  crutches:
    label: Crutches
    target: 松葉杖
    pronunciation: matsubazue
    audioText: まつばづえ
    english: crutches
  skis:
    label: Skis
    target: スキー板
    pronunciation: sukī ita
    audioText: スキーいた
    english: skis
  soft_toy:
    label: Soft toy
    target: ぬいぐるみ
    pronunciation: nuigurumi
    english: soft toy
