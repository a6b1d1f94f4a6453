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
    pronunciation: ōsutoraria doru
    english: Australian dollars
  canadian_dollars:
    target: カナダドル
    pronunciation: kanada doru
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
    pronunciation: suisu furan
    english: Swiss francs
