label: People
picker: stepper
default: '2'
items:
  '1':
    target: uma pessoa
    english: one person
  '2':
    target: duas pessoas
    english: two people
  '3':
    target: três pessoas
    english: three people
  '4':
    target: quatro pessoas
    english: four people
  '5':
    target: cinco pessoas
    english: five people
  '6':
    target: seis pessoas
    english: six people
  '7':
    target: sete pessoas
    english: seven people
  '8':
    target: oito pessoas
    english: eight people
  '9':
    target: nove pessoas
    english: nine people
  '10':
    target: dez pessoas
    english: ten people
  '11':
    target: onze pessoas
    english: eleven people
  '12':
    target: doze pessoas
    english: twelve people
