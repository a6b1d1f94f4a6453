label: Children
picker: stepper
default: '2'
items:
  '1':
    target: 子ども一人
    pronunciation: kodomo hitori
    audioText: 子どもひとり
    english: one child
  '2':
    target: 子ども二人
    pronunciation: kodomo futari
    audioText: 子どもふたり
    english: two children
  '3':
    target: 子ども三人
    pronunciation: kodomo sannin
    audioText: 子どもさんにん
    english: three children
  '4':
    target: 子ども四人
    pronunciation: kodomo yonin
    audioText: 子どもよにん
    english: four children
  '5':
    target: 子ども五人
    pronunciation: kodomo gonin
    audioText: 子どもごにん
    english: five children
  '6':
    target: 子ども六人
    pronunciation: kodomo rokunin
    audioText: 子どもろくにん
    english: six children
  '7':
    target: 子ども七人
    pronunciation: kodomo nananin
    audioText: 子どもななにん
    english: seven children
  '8':
    target: 子ども八人
    pronunciation: kodomo hachinin
    audioText: 子どもハチニン
    english: eight children
  '9':
    target: 子ども九人
    pronunciation: kodomo kyūnin
    audioText: 子どもきゅうにん
    english: nine children
  '10':
    target: 子ども十人
    pronunciation: kodomo jūnin
    audioText: 子どもじゅうにん
    english: ten children
  '11':
    target: 子ども十一人
    pronunciation: kodomo jūichinin
    audioText: 子どもじゅういちにん
    english: eleven children
  '12':
    target: 子ども十二人
    pronunciation: kodomo jūninin
    audioText: 子どもじゅうににん
    english: twelve children
