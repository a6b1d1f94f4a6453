label: Bottles
picker: stepper
default: '2'
items:
  '1':
    target: una botella
    english: one bottle
  '2':
    target: dos botellas
    english: two bottles
  '3':
    target: tres botellas
    english: three bottles
  '4':
    target: cuatro botellas
    english: four bottles
  '5':
    target: cinco botellas
    english: five bottles
  '6':
    target: seis botellas
    english: six bottles
  '7':
    target: siete botellas
    english: seven bottles
  '8':
    target: ocho botellas
    english: eight bottles
  '9':
    target: nueve botellas
    english: nine bottles
  '10':
    target: diez botellas
    english: ten bottles
  '11':
    target: once botellas
    english: eleven bottles
  '12':
    target: doce botellas
    english: twelve bottles
