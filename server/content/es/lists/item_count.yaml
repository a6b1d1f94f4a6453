label: How many
picker: stepper
default: '3'
items:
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
  '8':
    target: ocho
    english: eight
  '9':
    target: nueve
    english: nine
  '10':
    target: diez
    english: ten
  '11':
    target: once
    english: eleven
  '12':
    target: doce
    english: twelve
