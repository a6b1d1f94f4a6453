label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: 一杯
    pronunciation: ippai
    audioText: いっぱい
    english: one beer
  '2':
    target: 二杯
    pronunciation: nihai
    audioText: ニハイ
    english: two beers
  '3':
    target: 三杯
    pronunciation: sanbai
    audioText: さんばい
    english: three beers
  '4':
    target: 四杯
    pronunciation: yonhai
    audioText: ヨンハイ
    english: four beers
  '5':
    target: 五杯
    pronunciation: gohai
    audioText: ゴハイ
    english: five beers
  '6':
    target: 六杯
    pronunciation: roppai
    audioText: ろっぱい
    english: six beers
  '7':
    target: 七杯
    pronunciation: nanahai
    audioText: ナナハイ
    english: seven beers
  '8':
    target: 八杯
    pronunciation: happai
    audioText: ハッパイ
    english: eight beers
  '9':
    target: 九杯
    pronunciation: kyūhai
    audioText: キュウハイ
    english: nine beers
  '10':
    target: 十杯
    pronunciation: juppai
    audioText: じゅっぱい
    english: ten beers
  '11':
    target: 十一杯
    pronunciation: jūippai
    audioText: じゅういっぱい
    english: eleven beers
  '12':
    target: 十二杯
    pronunciation: jūnihai
    audioText: ジュウニハイ
    english: twelve beers
