label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: 大人一人
    pronunciation: otona hitori
    audioText: 大人ひとり
    english: one adult
  '2':
    target: 大人二人
    pronunciation: otona futari
    audioText: 大人ふたり
    english: two adults
  '3':
    target: 大人三人
    pronunciation: otona sannin
    audioText: 大人さんにん
    english: three adults
  '4':
    target: 大人四人
    pronunciation: otona yonin
    audioText: 大人よにん
    english: four adults
  '5':
    target: 大人五人
    pronunciation: otona gonin
    audioText: 大人ごにん
    english: five adults
  '6':
    target: 大人六人
    pronunciation: otona rokunin
    audioText: 大人ろくにん
    english: six adults
  '7':
    target: 大人七人
    pronunciation: otona nananin
    audioText: 大人ななにん
    english: seven adults
  '8':
    target: 大人八人
    pronunciation: otona hachinin
    audioText: 大人ハチニン
    english: eight adults
  '9':
    target: 大人九人
    pronunciation: otona kyūnin
    audioText: 大人きゅうにん
    english: nine adults
  '10':
    target: 大人十人
    pronunciation: otona jūnin
    audioText: 大人じゅうにん
    english: ten adults
  '11':
    target: 大人十一人
    pronunciation: otona jūichinin
    audioText: 大人じゅういちにん
    english: eleven adults
  '12':
    target: 大人十二人
    pronunciation: otona jūninin
    audioText: 大人じゅうににん
    english: twelve adults
