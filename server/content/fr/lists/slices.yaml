label: Slices
picker: stepper
default: '4'
items:
  '1':
    target: une tranche
    pronunciation: ewn trahnsh
    english: one slice
  '2':
    target: deux tranches
    pronunciation: duh trahnsh
    english: two slices
  '3':
    target: trois tranches
    pronunciation: trwah trahnsh
    english: three slices
  '4':
    target: quatre tranches
    pronunciation: kahtr trahnsh
    english: four slices
  '5':
    target: cinq tranches
    pronunciation: sank trahnsh
    english: five slices
  '6':
    target: six tranches
    pronunciation: see trahnsh
    english: six slices
  '7':
    target: sept tranches
    pronunciation: seht trahnsh
    english: seven slices
  '8':
    target: huit tranches
    pronunciation: wee trahnsh
    english: eight slices
  '9':
    target: neuf tranches
    pronunciation: nuhf trahnsh
    english: nine slices
  '10':
    target: dix tranches
    pronunciation: dee trahnsh
    english: ten slices
  '11':
    target: onze tranches
    pronunciation: ohnz trahnsh
    english: eleven slices
  '12':
    target: douze tranches
    pronunciation: dooz trahnsh
    english: twelve slices
