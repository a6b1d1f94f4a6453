label: Age
picker: stepper
default: '2'
items:
  '1':
    target: un año
    english: one year
  '2':
    target: dos años
    english: two years
  '3':
    target: tres años
    english: three years
  '4':
    target: cuatro años
    english: four years
  '5':
    target: cinco años
    english: five years
  '6':
    target: seis años
    english: six years
  '7':
    target: siete años
    english: seven years
  '8':
    target: ocho años
    english: eight years
  '9':
    target: nueve años
    english: nine years
  '10':
    target: diez años
    english: ten years
  '11':
    target: once años
    english: eleven years
