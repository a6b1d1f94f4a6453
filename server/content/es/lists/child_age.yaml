label: Age
picker: stepper
default: '3'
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
  '12':
    target: doce años
    english: twelve years
  '13':
    target: trece años
    english: 13 years
  '14':
    target: catorce años
    english: 14 years
  '15':
    target: quince años
    english: 15 years
  '16':
    target: dieciséis años
    english: 16 years
  '17':
    target: diecisiete años
    english: 17 years
