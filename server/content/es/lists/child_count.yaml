label: Children
picker: stepper
default: '2'
items:
  '1':
    target: un niño
    english: one child
  '2':
    target: dos niños
    english: two children
  '3':
    target: tres niños
    english: three children
  '4':
    target: cuatro niños
    english: four children
  '5':
    target: cinco niños
    english: five children
  '6':
    target: seis niños
    english: six children
  '7':
    target: siete niños
    english: seven children
  '8':
    target: ocho niños
    english: eight children
  '9':
    target: nueve niños
    english: nine children
  '10':
    target: diez niños
    english: ten children
  '11':
    target: once niños
    english: eleven children
  '12':
    target: doce niños
    english: twelve children
