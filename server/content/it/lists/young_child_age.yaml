label: Age
picker: stepper
default: '3'
items:
  '1':
    target: un anno
    english: one
  '2':
    target: due anni
    english: two
  '3':
    target: tre anni
    english: three
  '4':
    target: quattro anni
    english: four
  '5':
    target: cinque anni
    english: five
  '6':
    target: sei anni
    english: six
  '7':
    target: sette anni
    english: seven
  '8':
    target: otto anni
    english: eight
  '9':
    target: nove anni
    english: nine
  '10':
    target: dieci anni
    english: ten
  '11':
    target: undici anni
    english: eleven
  '12':
    target: dodici anni
    english: twelve
