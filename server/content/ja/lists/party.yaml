label: People
picker: stepper
default: '5'
items:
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
