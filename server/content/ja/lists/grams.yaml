label: Grams
picker: stepper
default: '200'
items:
  '50':
    target: 五十グラム
    pronunciation: gojū guramu
    audioText: ごじゅうぐらむ
    english: 50 grams
  '100':
    target: 百グラム
    pronunciation: hyaku guramu
    audioText: ひゃくぐらむ
    english: 100 grams
  '150':
    target: 百五十グラム
    pronunciation: hyakugojū guramu
    audioText: ひゃくごじゅうぐらむ
    english: 150 grams
  '200':
    target: 二百グラム
    pronunciation: nihyaku guramu
    audioText: にひゃくぐらむ
    english: 200 grams
  '250':
    target: 二百五十グラム
    pronunciation: nihyakugojū guramu
    audioText: にひゃくごじゅうぐらむ
    english: 250 grams
  '300':
    target: 三百グラム
    pronunciation: sanbyaku guramu
    audioText: さんびゃくぐらむ
    english: 300 grams
  '400':
    target: 四百グラム
    pronunciation: yonhyaku guramu
    audioText: よんひゃくぐらむ
    english: 400 grams
  '500':
    target: 五百グラム
    pronunciation: gohyaku guramu
    audioText: ごひゃくぐらむ
    english: 500 grams
  '600':
    target: 六百グラム
    pronunciation: roppyaku guramu
    audioText: ろっぴゃくぐらむ
    english: 600 grams
  '700':
    target: 七百グラム
    pronunciation: nanahyaku guramu
    audioText: ななひゃくぐらむ
    english: 700 grams
  '800':
    target: 八百グラム
    pronunciation: happyaku guramu
    audioText: ハッピャクグラム
    english: 800 grams
  '1000':
    target: 一キロ
    pronunciation: ichikiro
    audioText: いちきろ
    english: a kilo
  '2000':
    target: 二キロ
    pronunciation: nikiro
    audioText: にきろ
    english: two kilos
