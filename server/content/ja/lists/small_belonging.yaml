label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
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
  hearing_aid:
    label: Hearing aid
    target: 補聴器
    pronunciation: hochōki
    audioText: ほちょうき
    english: hearing aid
  medicine:
    target: 薬
    pronunciation: kusuri
    english: medicine
  car_key:
    label: Car key
    target: 車の鍵
    pronunciation: kuruma no kagi
    english: car key
  soft_toy:
    label: Soft toy
    target: ぬいぐるみ
    pronunciation: nuigurumi
    english: soft toy
