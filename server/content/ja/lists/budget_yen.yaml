label: Yen
picker: stepper
default: '10000'
items:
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
  '15000':
    target: 一万五千円
    pronunciation: ichimangosen en
    audioText: いちまんごせんえん
    english: 15,000 yen
  '20000':
    target: 二万円
    pronunciation: niman en
    audioText: にまんえん
    english: 20,000 yen
  '30000':
    target: 三万円
    pronunciation: sanman en
    audioText: さんまんえん
    english: 30,000 yen
  '40000':
    target: 四万円
    pronunciation: yonman en
    audioText: よんまんえん
    english: 40,000 yen
  '50000':
    target: 五万円
    pronunciation: goman en
    audioText: ごまんえん
    english: 50,000 yen
