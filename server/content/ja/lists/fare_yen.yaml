label: Yen
picker: stepper
default: '1000'
items:
  '100':
    target: 百円
    pronunciation: hyaku en
    audioText: ひゃくえん
    english: 100 yen
  '200':
    target: 二百円
    pronunciation: nihyaku en
    audioText: にひゃくえん
    english: 200 yen
  '300':
    target: 三百円
    pronunciation: sanbyaku en
    audioText: さんびゃくえん
    english: 300 yen
  '400':
    target: 四百円
    pronunciation: yonhyaku en
    audioText: よんひゃくえん
    english: 400 yen
  '500':
    target: 五百円
    pronunciation: gohyaku en
    audioText: ごひゃくえん
    english: 500 yen
  '600':
    target: 六百円
    pronunciation: roppyaku en
    audioText: ろっぴゃくえん
    english: 600 yen
  '700':
    target: 七百円
    pronunciation: nanahyaku en
    audioText: ななひゃくえん
    english: 700 yen
  '800':
    target: 八百円
    pronunciation: happyaku en
    audioText: ハッピャクエン
    english: 800 yen
  '900':
    target: 九百円
    pronunciation: kyūhyaku en
    audioText: きゅうひゃくえん
    english: 900 yen
  '1000':
    target: 千円
    pronunciation: sen en
    audioText: せんえん
    english: 1,000 yen
  '1500':
    target: 千五百円
    pronunciation: sengohyaku en
    audioText: せんごひゃくえん
    english: 1,500 yen
  '2000':
    target: 二千円
    pronunciation: nisen en
    audioText: にせんえん
    english: 2,000 yen
  '3000':
    target: 三千円
    pronunciation: sanzen en
    audioText: さんぜんえん
    english: 3,000 yen
  '4000':
    target: 四千円
    pronunciation: yonsen en
    audioText: よんせんえん
    english: 4,000 yen
  '5000':
    target: 五千円
    pronunciation: gosen en
    audioText: ごせんえん
    english: 5,000 yen
  '6000':
    target: 六千円
    pronunciation: rokusen en
    audioText: ろくせんえん
    english: 6,000 yen
  '7000':
    target: 七千円
    pronunciation: nanasen en
    audioText: ななせんえん
    english: 7,000 yen
  '8000':
    target: 八千円
    pronunciation: hassen en
    audioText: ハッセンエン
    english: 8,000 yen
  '9000':
    target: 九千円
    pronunciation: kyūsen en
    audioText: きゅうせんえん
    english: 9,000 yen
  '10000':
    target: 一万円
    pronunciation: ichiman en
    audioText: いちまんえん
    english: 10,000 yen
