label: Size
picker: stepper
default: '4'
items:
  '1':
    target: uno
    english: one
  '2':
    target: dos
    english: two
  '3':
    target: tres
    english: three
  '4':
    target: cuatro
    english: four
  '5':
    target: cinco
    english: five
  '6':
    target: seis
    english: six
  '7':
    target: siete
    english: seven
