label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: un timbre
    pronunciation: an tanbr
    english: one stamp
  '2':
    target: deux timbres
    pronunciation: duh tanbr
    english: two stamps
  '3':
    target: trois timbres
    pronunciation: trwah tanbr
    english: three stamps
  '4':
    target: quatre timbres
    pronunciation: kahtr tanbr
    english: four stamps
  '5':
    target: cinq timbres
    pronunciation: sank tanbr
    english: five stamps
  '6':
    target: six timbres
    pronunciation: see tanbr
    english: six stamps
  '7':
    target: sept timbres
    pronunciation: seht tanbr
    english: seven stamps
  '8':
    target: huit timbres
    pronunciation: wee tanbr
    english: eight stamps
  '9':
    target: neuf timbres
    pronunciation: nuhf tanbr
    english: nine stamps
  '10':
    target: dix timbres
    pronunciation: dee tanbr
    english: ten stamps
  '11':
    target: onze timbres
    pronunciation: ohnz tanbr
    english: eleven stamps
  '12':
    target: douze timbres
    pronunciation: dooz tanbr
    english: twelve stamps
