label: People
picker: stepper
default: '5'
items:
  '2':
    target: duas pessoas
    english: two
  '3':
    target: três
    english: three
  '4':
    target: quatro
    english: four
  '5':
    target: cinco
    english: five
  '6':
    target: seis
    english: six
  '7':
    target: sete
    english: seven
  '8':
    target: oito
    english: eight
  '9':
    target: nove
    english: nine
  '10':
    target: dez
    english: ten
  '11':
    target: onze
    english: eleven
  '12':
    target: doze
    english: twelve
