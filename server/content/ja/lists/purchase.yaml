label: Item
picker: choice
default: umbrella
wordCategories: [belongings, clothes, toiletries]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  umbrella:
    label: Umbrella
    target: 傘
    pronunciation: kasa
    audioText: かさ
    english: an umbrella
  charger:
    label: Charger
    target: 充電器
    pronunciation: jūdenki
    audioText: じゅうでんき
    english: a charger
  power_bank:
    label: Power bank
    target: モバイルバッテリー
    pronunciation: mobairu batterī
    english: a power bank
  plug_adapter:
    label: Plug adapter
    target: 変換プラグ
    pronunciation: henkan puragu
    audioText: ヘンカンプラグ
    english: a plug adapter
  headphones:
    label: Headphones
    target: ヘッドホン
    pronunciation: heddohon
    english: headphones
  suitcase:
    label: Suitcase
    target: スーツケース
    pronunciation: sūtsukēsu
    english: a suitcase
  rucksack:
    label: Rucksack
    target: リュック
    pronunciation: ryukku
    english: a rucksack
  sunglasses:
    label: Sunglasses
    target: サングラス
    pronunciation: sangurasu
    english: sunglasses
  walking_stick:
    label: Walking stick
    target: 杖
    pronunciation: tsue
    audioText: つえ
    english: a walking stick
  raincoat:
    label: Raincoat
    target: レインコート
    pronunciation: reinkōto
    english: a raincoat
  swimsuit:
    label: Swimsuit
    target: 水着
    pronunciation: mizugi
    audioText: みずぎ
    english: a swimsuit
  socks:
    label: Socks
    target: 靴下
    pronunciation: kutsushita
    audioText: くつした
    english: socks
  sun_cream:
    label: Sun cream
    target: 日焼け止め
    pronunciation: hiyakedome
    audioText: ひやけどめ
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: 虫よけ
    pronunciation: mushiyoke
    audioText: むしよけ
    english: insect repellent
  nappies:
    label: Nappies
    target: おむつ
    pronunciation: omutsu
    english: nappies
  baby_formula:
    label: Baby formula
    target: 粉ミルク
    pronunciation: konamiruku
    audioText: こなみるく
    english: baby formula
  batteries:
    target: 電池
    pronunciation: denchi
    english: batteries
  baby_bottle:
    label: Baby’s bottle
    target: 哺乳瓶
    pronunciation: honyūbin
    audioText: ほにゅうびん
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: 洗濯用洗剤
    pronunciation: sentakuyō senzai
    english: laundry detergent
  contact_lenses:
    label: Contact lenses
    target: コンタクトレンズ
    pronunciation: kontakuto renzu
    english: contact lenses
  water_bottle:
    label: Water bottle
    target: 水筒
    pronunciation: suitō
    english: a water bottle
  pen:
    label: Pen
    target: ペン
    pronunciation: pen
    english: a pen
  tent:
    label: Tent
    target: テント
    pronunciation: tento
    english: a tent
  gas_canister:
    label: Gas canister
    target: ガス缶
    pronunciation: gasukan
    english: a gas canister
  padlock:
    label: Padlock
    target: 南京錠
    pronunciation: nankinjō
    audioText: なんきんじょう
    english: a padlock
