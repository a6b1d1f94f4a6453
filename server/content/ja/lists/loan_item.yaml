label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings, toiletries]
items:
  hairdryer:
    label: Hairdryer
    target: ドライヤー
    pronunciation: doraiyā
    english: a hairdryer
  iron:
    label: Iron
    target: アイロン
    pronunciation: airon
    english: an iron
  kettle:
    label: Kettle
    target: 電気ケトル
    pronunciation: denki ketoru
    audioText: でんきケトル
    english: a kettle
  fan:
    label: Fan
    target: 扇風機
    pronunciation: senpūki
    audioText: せんぷうき
    english: a fan
  blanket:
    label: Blanket
    target: 毛布
    pronunciation: mōfu
    audioText: もうふ
    english: a blanket
  pillow:
    label: Pillow
    target: 枕
    pronunciation: makura
    audioText: まくら
    english: a pillow
  towel:
    label: Towel
    target: タオル
    pronunciation: taoru
    english: a towel
  charger:
    label: Charger
    target: 充電器
    pronunciation: jūdenki
    audioText: じゅうでんき
    english: a charger
  plug_adapter:
    label: Plug adapter
    target: 変換プラグ
    pronunciation: henkan puragu
    audioText: ヘンカンプラグ
    english: a plug adapter
  umbrella:
    label: Umbrella
    target: 傘
    pronunciation: kasa
    audioText: かさ
    english: an umbrella
  thermometer:
    label: Thermometer
    target: 体温計
    pronunciation: taionkei
    audioText: たいおんけい
    english: a thermometer
  wheelchair:
    label: Wheelchair
    target: 車椅子
    pronunciation: kurumaisu
    audioText: くるまいす
    english: a wheelchair
  tweezers:
    label: Tweezers
    target: ピンセット
    pronunciation: pinsetto
    english: tweezers
  helmet:
    label: Helmet
    target: ヘルメット
    pronunciation: herumetto
    english: a helmet
  pen:
    label: Pen
    target: ペン
    pronunciation: pen
    english: a pen
  crutches:
    label: Crutches
    target: 松葉杖
    pronunciation: matsubazue
    audioText: まつばづえ
    english: crutches
  tent:
    label: Tent
    target: テント
    pronunciation: tento
    english: a tent
  padlock:
    label: Padlock
    target: 南京錠
    pronunciation: nankinjō
    audioText: なんきんじょう
    english: a padlock
  jump_leads:
    label: Jump leads
    target: ブースターケーブル
    pronunciation: būsutā kēburu
    english: jump leads
  corkscrew:
    label: Corkscrew
    target: ワインオープナー
    pronunciation: wain ōpunā
    english: a corkscrew
