label: People
picker: stepper
default: '5'
items:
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
  '8':
    target: ocho
    english: eight
