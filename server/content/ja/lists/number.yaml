label: Number
picker: stepper
default: '4'
items:
  '1':
    target: 一番
    pronunciation: ichiban
    audioText: いちばん
    english: '1'
  '2':
    target: 二番
    pronunciation: niban
    audioText: にばん
    english: '2'
  '3':
    target: 三番
    pronunciation: sanban
    audioText: さんばん
    english: '3'
  '4':
    target: 四番
    pronunciation: yonban
    audioText: よんばん
    english: '4'
  '5':
    target: 五番
    pronunciation: goban
    audioText: ごばん
    english: '5'
  '6':
    target: 六番
    pronunciation: rokuban
    audioText: ろくばん
    english: '6'
  '7':
    target: 七番
    pronunciation: nanaban
    audioText: ななばん
    english: '7'
  '8':
    target: 八番
    pronunciation: hachiban
    audioText: ハチバン
    english: '8'
  '9':
    target: 九番
    pronunciation: kyūban
    audioText: きゅうばん
    english: '9'
  '10':
    target: 十番
    pronunciation: jūban
    audioText: じゅうばん
    english: '10'
  '11':
    target: 十一番
    pronunciation: jūichiban
    audioText: じゅういちばん
    english: '11'
  '12':
    target: 十二番
    pronunciation: jūniban
    audioText: じゅうにばん
    english: '12'
  '13':
    target: 十三番
    pronunciation: jūsanban
    audioText: じゅうさんばん
    english: '13'
  '14':
    target: 十四番
    pronunciation: jūyonban
    audioText: じゅうよんばん
    english: '14'
  '15':
    target: 十五番
    pronunciation: jūgoban
    audioText: じゅうごばん
    english: '15'
  '16':
    target: 十六番
    pronunciation: jūrokuban
    audioText: じゅうろくばん
    english: '16'
  '17':
    target: 十七番
    pronunciation: jūnanaban
    audioText: じゅうななばん
    english: '17'
  '18':
    target: 十八番
    pronunciation: jūhachiban
    audioText: ジュウハチバン
    english: '18'
  '19':
    target: 十九番
    pronunciation: jūkyūban
    audioText: じゅうきゅうばん
    english: '19'
  '20':
    target: 二十番
    pronunciation: nijūban
    audioText: にじゅうばん
    english: '20'
