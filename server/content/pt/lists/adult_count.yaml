label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: um adulto
    english: one adult
  '2':
    target: dois adultos
    english: two adults
  '3':
    target: três adultos
    english: three adults
  '4':
    target: quatro adultos
    english: four adults
  '5':
    target: cinco adultos
    english: five adults
  '6':
    target: seis adultos
    english: six adults
  '7':
    target: sete adultos
    english: seven adults
  '8':
    target: oito adultos
    english: eight adults
  '9':
    target: nove adultos
    english: nine adults
  '10':
    target: dez adultos
    english: ten adults
  '11':
    target: onze adultos
    english: eleven adults
  '12':
    target: doze adultos
    english: twelve adults
