label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: un sello para una postal
    english: one stamp for a postcard
  '2':
    target: dos sellos para postales
    english: two stamps for postcards
  '3':
    target: tres sellos para postales
    english: three stamps for postcards
  '4':
    target: cuatro sellos para postales
    english: four stamps for postcards
  '5':
    target: cinco sellos para postales
    english: five stamps for postcards
  '6':
    target: seis sellos para postales
    english: six stamps for postcards
  '7':
    target: siete sellos para postales
    english: seven stamps for postcards
  '8':
    target: ocho sellos para postales
    english: eight stamps for postcards
  '9':
    target: nueve sellos para postales
    english: nine stamps for postcards
  '10':
    target: diez sellos para postales
    english: ten stamps for postcards
  '11':
    target: once sellos para postales
    english: eleven stamps for postcards
  '12':
    target: doce sellos para postales
    english: twelve stamps for postcards
