label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: un adulto
    english: one adult
  '2':
    target: dos adultos
    english: two adults
  '3':
    target: tres adultos
    english: three adults
  '4':
    target: cuatro adultos
    english: four adults
  '5':
    target: cinco adultos
    english: five adults
  '6':
    target: seis adultos
    english: six adults
  '7':
    target: siete adultos
    english: seven adults
  '8':
    target: ocho adultos
    english: eight adults
  '9':
    target: nueve adultos
    english: nine adults
  '10':
    target: diez adultos
    english: ten adults
  '11':
    target: once adultos
    english: eleven adults
  '12':
    target: doce adultos
    english: twelve adults
