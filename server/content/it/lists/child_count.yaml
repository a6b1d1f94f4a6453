label: Children
picker: stepper
default: '2'
items:
  '1':
    target: un bambino
    english: one child
  '2':
    target: due bambini
    english: two children
  '3':
    target: tre bambini
    english: three children
  '4':
    target: quattro bambini
    english: four children
  '5':
    target: cinque bambini
    english: five children
  '6':
    target: sei bambini
    english: six children
  '7':
    target: sette bambini
    english: seven children
  '8':
    target: otto bambini
    english: eight children
  '9':
    target: nove bambini
    english: nine children
  '10':
    target: dieci bambini
    english: ten children
  '11':
    target: undici bambini
    english: eleven children
  '12':
    target: dodici bambini
    english: twelve children
