label: Place
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  railway_station:
    label: Railway station
    target: 駅
    pronunciation: eki
    audioText: えき
    english: the station
  metro_station:
    label: Metro station
    target: 地下鉄の駅
    pronunciation: chikatetsu no eki
    audioText: ちかてつのえき
    english: the metro station
  bus_stop:
    label: Bus stop
    target: バス停
    pronunciation: basutei
    audioText: ばすてい
    english: the bus stop
  town_centre:
    label: Town centre
    target: 街の中心部
    pronunciation: machi no chūshinbu
    audioText: まちのちゅうしんぶ
    english: the town centre
  airport:
    label: Airport
    target: 空港
    pronunciation: kūkō
    english: the airport
  hotel:
    label: This hotel
    target: このホテル
    pronunciation: kono hoteru
    english: this hotel
  castle:
    label: Castle
    target: お城
    pronunciation: oshiro
    english: the castle
  port:
    label: Port
    target: 港
    pronunciation: minato
    audioText: みなと
    english: the port
  hospital:
    label: Hospital
    target: 病院
    pronunciation: byōin
    audioText: びょういん
    english: the hospital
  police_station:
    label: Police station
    target: 警察署
    pronunciation: keisatsusho
    audioText: けいさつしょ
    english: the police station
  post_office:
    label: Post office
    target: 郵便局
    pronunciation: yūbinkyoku
    audioText: ゆうびんきょく
    english: the post office
  market:
    label: Market
    target: 市場
    pronunciation: ichiba
    audioText: いちば
    english: the market
  tourist_office:
    label: Tourist office
    target: 観光案内所
    pronunciation: kankō annaijo
    audioText: かんこうあんないじょ
    english: the tourist office
  beach:
    label: Beach
    target: ビーチ
    pronunciation: bīchi
    english: the beach
  supermarket:
    label: Supermarket
    target: スーパー
    pronunciation: sūpā
    english: the supermarket
  car_park:
    label: Car park
    target: 駐車場
    pronunciation: chūshajō
    audioText: ちゅうしゃじょう
    english: the car park
  taxi_rank:
    label: Taxi rank
    target: タクシー乗り場
    pronunciation: takushī noriba
    audioText: タクシーのりば
    english: the taxi rank
