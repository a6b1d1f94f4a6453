label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: un sello
    english: one stamp
  '2':
    target: dos sellos
    english: two stamps
  '3':
    target: tres sellos
    english: three stamps
  '4':
    target: cuatro sellos
    english: four stamps
  '5':
    target: cinco sellos
    english: five stamps
  '6':
    target: seis sellos
    english: six stamps
  '7':
    target: siete sellos
    english: seven stamps
  '8':
    target: ocho sellos
    english: eight stamps
  '9':
    target: nueve sellos
    english: nine stamps
  '10':
    target: diez sellos
    english: ten stamps
  '11':
    target: once sellos
    english: eleven stamps
  '12':
    target: doce sellos
    english: twelve stamps
