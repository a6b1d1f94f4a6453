label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: 一泊
    pronunciation: ippaku
    audioText: いっぱく
    english: one night
  '2':
    target: 二泊
    pronunciation: nihaku
    audioText: ニハク
    english: two nights
  '3':
    target: 三泊
    pronunciation: sanpaku
    audioText: さんぱく
    english: three nights
  '4':
    target: 四泊
    pronunciation: yonpaku
    audioText: よんぱく
    english: four nights
  '5':
    target: 五泊
    pronunciation: gohaku
    audioText: ゴハク
    english: five nights
  '6':
    target: 六泊
    pronunciation: roppaku
    audioText: ろっぱく
    english: six nights
  '7':
    target: 七泊
    pronunciation: nanahaku
    audioText: ナナハク
    english: seven nights
  '8':
    target: 八泊
    pronunciation: happaku
    audioText: ハッパク
    english: eight nights
  '9':
    target: 九泊
    pronunciation: kyūhaku
    audioText: キュウハク
    english: nine nights
  '10':
    target: 十泊
    pronunciation: juppaku
    audioText: じゅっぱく
    english: ten nights
  '11':
    target: 十一泊
    pronunciation: jūippaku
    audioText: じゅういっぱく
    english: eleven nights
  '12':
    target: 十二泊
    pronunciation: jūnihaku
    audioText: ジュウニハク
    english: twelve nights
