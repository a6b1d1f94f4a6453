label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: una noche
    english: one night
  '2':
    target: dos noches
    english: two nights
  '3':
    target: tres noches
    english: three nights
  '4':
    target: cuatro noches
    english: four nights
  '5':
    target: cinco noches
    english: five nights
  '6':
    target: seis noches
    english: six nights
  '7':
    target: siete noches
    english: seven nights
  '8':
    target: ocho noches
    english: eight nights
  '9':
    target: nueve noches
    english: nine nights
  '10':
    target: diez noches
    english: ten nights
  '11':
    target: once noches
    english: eleven nights
  '12':
    target: doce noches
    english: twelve nights
  '13':
    target: trece noches
    english: 13 nights
  '14':
    target: catorce noches
    english: 14 nights
