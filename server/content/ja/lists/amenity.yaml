label: Place
picker: choice
default: supermarket
wordCategories: [place]
items:
  convenience_store:
    target: コンビニ
    pronunciation: konbini
    english: convenience store
  police_box:
    target: 交番
    pronunciation: kōban
    english: police box
  cash_machine:
    label: Cash machine
    target: ATM
    pronunciation: ētīemu
    audioText: エーティーエム
    english: cash machine
  bank:
    label: Bank
    target: 銀行
    pronunciation: ginkō
    audioText: ぎんこう
    english: bank
  pharmacy:
    label: Pharmacy
    target: 薬局
    pronunciation: yakkyoku
    audioText: やっきょく
    english: pharmacy
  hospital:
    label: Hospital
    target: 病院
    pronunciation: byōin
    audioText: びょういん
    english: hospital
  police_station:
    label: Police station
    target: 警察署
    pronunciation: keisatsusho
    audioText: けいさつしょ
    english: police station
  post_office:
    label: Post office
    target: 郵便局
    pronunciation: yūbinkyoku
    audioText: ゆうびんきょく
    english: post office
  supermarket:
    label: Supermarket
    target: スーパー
    pronunciation: sūpā
    english: supermarket
  bakery:
    label: Bakery
    target: パン屋
    pronunciation: pan’ya
    audioText: パンや
    english: bakery
  market:
    label: Market
    target: 市場
    pronunciation: ichiba
    audioText: いちば
    english: market
  railway_station:
    label: Railway station
    target: 駅
    pronunciation: eki
    audioText: えき
    english: railway station
  metro_station:
    label: Metro station
    target: 地下鉄の駅
    pronunciation: chikatetsu no eki
    audioText: ちかてつのえき
    english: metro station
  bus_stop:
    label: Bus stop
    target: バス停
    pronunciation: basutei
    audioText: ばすてい
    english: bus stop
  taxi_rank:
    label: Taxi rank
    target: タクシー乗り場
    pronunciation: takushī noriba
    audioText: タクシーのりば
    english: taxi rank
  petrol_station:
    label: Petrol station
    target: ガソリンスタンド
    pronunciation: gasorin sutando
    english: petrol station
  car_park:
    label: Car park
    target: 駐車場
    pronunciation: chūshajō
    audioText: ちゅうしゃじょう
    english: car park
  tourist_office:
    label: Tourist office
    target: 観光案内所
    pronunciation: kankō annaijo
    audioText: かんこうあんないじょ
    english: tourist office
  public_toilet:
    label: Public toilet
    target: 公衆トイレ
    pronunciation: kōshū toire
    audioText: こうしゅうトイレ
    english: public toilet
  launderette:
    label: Launderette
    target: コインランドリー
    pronunciation: koin randorī
    english: launderette
  hairdresser:
    label: Hairdresser
    target: 美容院
    pronunciation: biyōin
    audioText: びよういん
    english: hairdresser
  playground:
    label: Playground
    target: 子どもの遊び場
    pronunciation: kodomo no asobiba
    audioText: こどものあそびば
    english: playground
  beach:
    label: Beach
    target: ビーチ
    pronunciation: bīchi
    english: beach
  restaurant:
    label: Restaurant
    target: レストラン
    pronunciation: resutoran
    english: restaurant
  swimming_pool:
    label: Swimming pool
    target: プール
    pronunciation: pūru
    english: swimming pool
  repair_garage:
    label: Car repair garage
    target: 自動車修理工場
    pronunciation: jidōsha shūri kōjō
    audioText: じどうしゃしゅうりこうじょう
    english: car repair garage
  bike_shop:
    label: Bike shop
    target: 自転車屋
    pronunciation: jitenshaya
    english: bike shop
  optician:
    label: Optician
    target: 眼鏡屋
    pronunciation: meganeya
    audioText: めがねや
    english: optician
