label: Age
picker: stepper
default: '2'
items:
  '1':
    target: um ano
    english: one
  '2':
    target: dois anos
    english: two
  '3':
    target: três anos
    english: three
  '4':
    target: quatro anos
    english: four
  '5':
    target: cinco anos
    english: five
  '6':
    target: seis anos
    english: six
  '7':
    target: sete anos
    english: seven
  '8':
    target: oito anos
    english: eight
  '9':
    target: nove anos
    english: nine
  '10':
    target: dez anos
    english: ten
  '11':
    target: onze anos
    english: eleven
