label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: 一枚
    pronunciation: ichimai
    audioText: いちまい
    english: one ticket
  '2':
    target: 二枚
    pronunciation: nimai
    audioText: にまい
    english: two tickets
  '3':
    target: 三枚
    pronunciation: sanmai
    audioText: さんまい
    english: three tickets
  '4':
    target: 四枚
    pronunciation: yonmai
    audioText: よんまい
    english: four tickets
  '5':
    target: 五枚
    pronunciation: gomai
    audioText: ごまい
    english: five tickets
  '6':
    target: 六枚
    pronunciation: rokumai
    audioText: ろくまい
    english: six tickets
  '7':
    target: 七枚
    pronunciation: nanamai
    audioText: ななまい
    english: seven tickets
  '8':
    target: 八枚
    pronunciation: hachimai
    audioText: ハチマイ
    english: eight tickets
  '9':
    target: 九枚
    pronunciation: kyūmai
    audioText: きゅうまい
    english: nine tickets
  '10':
    target: 十枚
    pronunciation: jūmai
    audioText: じゅうまい
    english: ten tickets
  '11':
    target: 十一枚
    pronunciation: jūichimai
    audioText: じゅういちまい
    english: eleven tickets
  '12':
    target: 十二枚
    pronunciation: jūnimai
    audioText: じゅうにまい
    english: twelve tickets
