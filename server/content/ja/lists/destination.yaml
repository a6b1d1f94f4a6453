label: To
picker: choice
default: tokyo
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  tokyo:
    target: 東京
    pronunciation: tōkyō
    audioText: とうきょう
    english: Tokyo
  kyoto:
    target: 京都
    pronunciation: kyōto
    audioText: きょうと
    english: Kyoto
  osaka:
    target: 大阪
    pronunciation: ōsaka
    audioText: おおさか
    english: Osaka
  shin_osaka:
    target: 新大阪
    pronunciation: shin-ōsaka
    audioText: しんおおさか
    english: Shin-Osaka
  nagoya:
    target: 名古屋
    pronunciation: nagoya
    audioText: なごや
    english: Nagoya
  yokohama:
    target: 横浜
    pronunciation: yokohama
    audioText: ヨコハマ
    english: Yokohama
  shin_yokohama:
    target: 新横浜
    pronunciation: shin-yokohama
    audioText: シンヨコハマ
    english: Shin-Yokohama
  nara:
    target: 奈良
    pronunciation: nara
    audioText: なら
    english: Nara
  kobe:
    target: 神戸
    pronunciation: kōbe
    audioText: こうべ
    english: Kobe
  himeji:
    target: 姫路
    pronunciation: himeji
    audioText: ひめじ
    english: Himeji
  okayama:
    target: 岡山
    pronunciation: okayama
    audioText: おかやま
    english: Okayama
  kurashiki:
    target: 倉敷
    pronunciation: kurashiki
    audioText: くらしき
    english: Kurashiki
  hiroshima:
    target: 広島
    pronunciation: hiroshima
    audioText: ひろしま
    english: Hiroshima
  miyajimaguchi:
    target: 宮島口
    pronunciation: miyajimaguchi
    audioText: みやじまぐち
    english: Miyajimaguchi
  hakata:
    target: 博多
    pronunciation: hakata
    audioText: ハカタ
    english: Hakata
  nagasaki:
    target: 長崎
    pronunciation: nagasaki
    audioText: ながさき
    english: Nagasaki
  kumamoto:
    target: 熊本
    pronunciation: kumamoto
    audioText: くまもと
    english: Kumamoto
  kagoshima_chuo:
    target: 鹿児島中央
    pronunciation: kagoshima-chūō
    audioText: かごしまちゅうおう
    english: Kagoshima-Chūō
  beppu:
    target: 別府
    pronunciation: beppu
    audioText: べっぷ
    english: Beppu
  yufuin:
    target: 由布院
    pronunciation: yufuin
    audioText: ゆふいん
    english: Yufuin
  takamatsu:
    target: 高松
    pronunciation: takamatsu
    audioText: たかまつ
    english: Takamatsu
  matsuyama:
    target: 松山
    pronunciation: matsuyama
    audioText: まつやま
    english: Matsuyama
  kanazawa:
    target: 金沢
    pronunciation: kanazawa
    audioText: かなざわ
    english: Kanazawa
  toyama:
    target: 富山
    pronunciation: toyama
    audioText: とやま
    english: Toyama
  takayama:
    target: 高山
    pronunciation: takayama
    audioText: たかやま
    english: Takayama
  nagano:
    target: 長野
    pronunciation: nagano
    audioText: ながの
    english: Nagano
  matsumoto:
    target: 松本
    pronunciation: matsumoto
    audioText: まつもと
    english: Matsumoto
  karuizawa:
    target: 軽井沢
    pronunciation: karuizawa
    audioText: かるいざわ
    english: Karuizawa
  kamakura:
    target: 鎌倉
    pronunciation: kamakura
    audioText: かまくら
    english: Kamakura
  odawara:
    target: 小田原
    pronunciation: odawara
    audioText: おだわら
    english: Odawara
  hakone_yumoto:
    target: 箱根湯本
    pronunciation: hakone-yumoto
    audioText: ハコネユモト
    english: Hakone-Yumoto
  atami:
    target: 熱海
    pronunciation: atami
    audioText: あたみ
    english: Atami
  kawaguchiko:
    target: 河口湖
    pronunciation: kawaguchiko
    audioText: かわぐちこ
    english: Kawaguchiko
  nikko:
    target: 日光
    pronunciation: nikkō
    audioText: にっこう
    english: Nikkō
  sendai:
    target: 仙台
    pronunciation: sendai
    audioText: せんだい
    english: Sendai
  niigata:
    target: 新潟
    pronunciation: niigata
    audioText: にいがた
    english: Niigata
  aomori:
    target: 青森
    pronunciation: aomori
    audioText: あおもり
    english: Aomori
  hakodate:
    target: 函館
    pronunciation: hakodate
    audioText: ハコダテ
    english: Hakodate
  sapporo:
    target: 札幌
    pronunciation: sapporo
    audioText: さっぽろ
    english: Sapporo
  otaru:
    target: 小樽
    pronunciation: otaru
    audioText: おたる
    english: Otaru
  shinjuku:
    target: 新宿
    pronunciation: shinjuku
    audioText: しんじゅく
    english: Shinjuku
  shibuya:
    target: 渋谷
    pronunciation: shibuya
    audioText: しぶや
    english: Shibuya
  shinagawa:
    target: 品川
    pronunciation: shinagawa
    audioText: しながわ
    english: Shinagawa
  ueno:
    target: 上野
    pronunciation: ueno
    audioText: うえの
    english: Ueno
  narita_airport:
    target: 成田空港
    pronunciation: narita kūkō
    audioText: なりたくうこう
    english: Narita Airport
  haneda_airport:
    target: 羽田空港
    pronunciation: haneda kūkō
    audioText: ハネダクウコウ
    english: Haneda Airport
  kansai_airport:
    target: 関西空港
    pronunciation: kansai kūkō
    audioText: かんさいくうこう
    english: Kansai Airport
  airport:
    target: 空港
    pronunciation: kūkō
    english: the airport
