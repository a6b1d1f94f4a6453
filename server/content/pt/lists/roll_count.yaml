label: Rolls
picker: stepper
default: '6'
items:
  '1':
    target: uma carcaça
    english: one white roll
  '2':
    target: duas carcaças
    english: two white rolls
  '3':
    target: três carcaças
    english: three white rolls
  '4':
    target: quatro carcaças
    english: four white rolls
  '5':
    target: cinco carcaças
    english: five white rolls
  '6':
    target: seis carcaças
    english: six white rolls
  '7':
    target: sete carcaças
    english: seven white rolls
  '8':
    target: oito carcaças
    english: eight white rolls
  '9':
    target: nove carcaças
    english: nine white rolls
  '10':
    target: dez carcaças
    english: ten white rolls
  '11':
    target: onze carcaças
    english: eleven white rolls
  '12':
    target: doze carcaças
    english: twelve white rolls
