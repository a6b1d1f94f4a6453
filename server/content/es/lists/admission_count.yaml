label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: una entrada
    english: one ticket
  '2':
    target: dos entradas
    english: two tickets
  '3':
    target: tres entradas
    english: three tickets
  '4':
    target: cuatro entradas
    english: four tickets
  '5':
    target: cinco entradas
    english: five tickets
  '6':
    target: seis entradas
    english: six tickets
  '7':
    target: siete entradas
    english: seven tickets
  '8':
    target: ocho entradas
    english: eight tickets
  '9':
    target: nueve entradas
    english: nine tickets
  '10':
    target: diez entradas
    english: ten tickets
  '11':
    target: once entradas
    english: eleven tickets
  '12':
    target: doce entradas
    english: twelve tickets
