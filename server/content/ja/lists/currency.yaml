label: Currency
picker: choice
default: pounds
items:
  pounds:
    target: ポンド
    pronunciation: pondo
    english: pounds
  euros:
    target: ユーロ
    pronunciation: yūro
    english: euros
  us_dollars:
    target: 米ドル
    pronunciation: beidoru
    audioText: べいドル
    english: US dollars
  australian_dollars:
    target: オーストラリアドル
    pronunciation: ōsutorariadoru
    english: Australian dollars
  canadian_dollars:
    target: カナダドル
    pronunciation: kanadadoru
    english: Canadian dollars
  new_zealand_dollars:
    target: ニュージーランドドル
    pronunciation: nyūjīrando doru
    english: New Zealand dollars
  singapore_dollars:
    target: シンガポールドル
    pronunciation: shingapōru doru
    english: Singapore dollars
  swiss_francs:
    target: スイスフラン
    pronunciation: suisufuran
    english: Swiss francs
