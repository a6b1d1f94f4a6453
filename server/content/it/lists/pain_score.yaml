label: Pain
picker: stepper
default: '5'
items:
  '1':
    target: uno
    english: one
  '2':
    target: due
    english: two
  '3':
    target: tre
    english: three
  '4':
    target: quattro
    english: four
  '5':
    target: cinque
    english: five
  '6':
    target: sei
    english: six
  '7':
    target: sette
    english: seven
  '8':
    target: otto
    english: eight
  '9':
    target: nove
    english: nine
  '10':
    target: dieci
    english: ten
