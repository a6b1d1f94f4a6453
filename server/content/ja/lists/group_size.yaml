label: People
picker: stepper
default: '4'
items:
  '2':
    target: 二人
    pronunciation: futari
    audioText: ふたり
    english: two people
  '3':
    target: 三人
    pronunciation: sannin
    audioText: さんにん
    english: three people
  '4':
    target: 四人
    pronunciation: yonin
    audioText: よにん
    english: four people
  '5':
    target: 五人
    pronunciation: gonin
    audioText: ごにん
    english: five people
  '6':
    target: 六人
    pronunciation: rokunin
    audioText: ろくにん
    english: six people
  '7':
    target: 七人
    pronunciation: nananin
    audioText: ななにん
    english: seven people
  '8':
    target: 八人
    pronunciation: hachinin
    audioText: ハチニン
    english: eight people
  '9':
    target: 九人
    pronunciation: kyūnin
    audioText: きゅうにん
    english: nine people
  '10':
    target: 十人
    pronunciation: jūnin
    audioText: じゅうにん
    english: ten people
  '11':
    target: 十一人
    pronunciation: jūichinin
    audioText: じゅういちにん
    english: eleven people
  '12':
    target: 十二人
    pronunciation: jūninin
    audioText: じゅうににん
    english: twelve people
