label: Children
picker: stepper
default: '2'
items:
  '1':
    target: bir çocuk
    english: one child
  '2':
    target: iki çocuk
    english: two children
  '3':
    target: üç çocuk
    english: three children
  '4':
    target: dört çocuk
    english: four children
  '5':
    target: beş çocuk
    english: five children
  '6':
    target: altı çocuk
    english: six children
  '7':
    target: yedi çocuk
    english: seven children
  '8':
    target: sekiz çocuk
    english: eight children
  '9':
    target: dokuz çocuk
    english: nine children
  '10':
    target: on çocuk
    english: ten children
  '11':
    target: on bir çocuk
    english: eleven children
  '12':
    target: on iki çocuk
    english: twelve children
