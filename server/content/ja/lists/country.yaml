label: Country
picker: choice
default: united_kingdom
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  united_kingdom:
    label: United Kingdom
    target: イギリス
    pronunciation: igirisu
    english: the United Kingdom
  ireland:
    label: Ireland
    target: アイルランド
    pronunciation: airurando
    english: Ireland
  united_states:
    label: United States
    target: アメリカ
    pronunciation: amerika
    english: the United States
  canada:
    label: Canada
    target: カナダ
    pronunciation: kanada
    english: Canada
  australia:
    label: Australia
    target: オーストラリア
    pronunciation: ōsutoraria
    english: Australia
  new_zealand:
    label: New Zealand
    target: ニュージーランド
    pronunciation: nyūjīrando
    english: New Zealand
  south_africa:
    label: South Africa
    target: 南アフリカ
    pronunciation: minamiafurika
    english: South Africa
  india:
    label: India
    target: インド
    pronunciation: indo
    english: India
  singapore:
    label: Singapore
    target: シンガポール
    pronunciation: shingapōru
    english: Singapore
  malaysia:
    label: Malaysia
    target: マレーシア
    pronunciation: marēshia
    english: Malaysia
  philippines:
    label: Philippines
    target: フィリピン
    pronunciation: firipin
    english: the Philippines
  indonesia:
    label: Indonesia
    target: インドネシア
    pronunciation: indoneshia
    english: Indonesia
  thailand:
    label: Thailand
    target: タイ
    pronunciation: tai
    english: Thailand
  china:
    label: China
    target: 中国
    pronunciation: chūgoku
    english: China
  hong_kong:
    label: Hong Kong
    target: 香港
    pronunciation: honkon
    english: Hong Kong
  taiwan:
    label: Taiwan
    target: 台湾
    pronunciation: taiwan
    english: Taiwan
  south_korea:
    label: South Korea
    target: 韓国
    pronunciation: kankoku
    english: South Korea
  france:
    label: France
    target: フランス
    pronunciation: furansu
    english: France
  germany:
    label: Germany
    target: ドイツ
    pronunciation: doitsu
    english: Germany
  italy:
    label: Italy
    target: イタリア
    pronunciation: itaria
    english: Italy
  spain:
    label: Spain
    target: スペイン
    pronunciation: supein
    english: Spain
  portugal:
    label: Portugal
    target: ポルトガル
    pronunciation: porutogaru
    english: Portugal
  netherlands:
    label: Netherlands
    target: オランダ
    pronunciation: oranda
    english: the Netherlands
  belgium:
    label: Belgium
    target: ベルギー
    pronunciation: berugī
    english: Belgium
  switzerland:
    label: Switzerland
    target: スイス
    pronunciation: suisu
    english: Switzerland
  austria:
    label: Austria
    target: オーストリア
    pronunciation: ōsutoria
    english: Austria
  sweden:
    label: Sweden
    target: スウェーデン
    pronunciation: suwēden
    english: Sweden
  norway:
    label: Norway
    target: ノルウェー
    pronunciation: noruwē
    english: Norway
  denmark:
    label: Denmark
    target: デンマーク
    pronunciation: denmāku
    english: Denmark
  finland:
    label: Finland
    target: フィンランド
    pronunciation: finrando
    english: Finland
  poland:
    label: Poland
    target: ポーランド
    pronunciation: pōrando
    english: Poland
  czechia:
    label: Czechia
    target: チェコ
    pronunciation: cheko
    english: Czechia
  greece:
    label: Greece
    target: ギリシャ
    pronunciation: girisha
    english: Greece
  turkey:
    label: Turkey
    target: トルコ
    pronunciation: toruko
    english: Turkey
  israel:
    label: Israel
    target: イスラエル
    pronunciation: isuraeru
    english: Israel
  brazil:
    label: Brazil
    target: ブラジル
    pronunciation: burajiru
    english: Brazil
  mexico:
    label: Mexico
    target: メキシコ
    pronunciation: mekishiko
    english: Mexico
  nigeria:
    label: Nigeria
    target: ナイジェリア
    pronunciation: naijeria
    english: Nigeria
