label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: un billete
    english: one ticket
  '2':
    target: dos billetes
    english: two tickets
  '3':
    target: tres billetes
    english: three tickets
  '4':
    target: cuatro billetes
    english: four tickets
  '5':
    target: cinco billetes
    english: five tickets
  '6':
    target: seis billetes
    english: six tickets
  '7':
    target: siete billetes
    english: seven tickets
  '8':
    target: ocho billetes
    english: eight tickets
  '9':
    target: nueve billetes
    english: nine tickets
  '10':
    target: diez billetes
    english: ten tickets
  '11':
    target: once billetes
    english: eleven tickets
  '12':
    target: doce billetes
    english: twelve tickets
