label: Children
picker: stepper
default: '2'
items:
  '1':
    target: uma criança
    english: one child
  '2':
    target: duas crianças
    english: two children
  '3':
    target: três crianças
    english: three children
  '4':
    target: quatro crianças
    english: four children
  '5':
    target: cinco crianças
    english: five children
  '6':
    target: seis crianças
    english: six children
  '7':
    target: sete crianças
    english: seven children
  '8':
    target: oito crianças
    english: eight children
  '9':
    target: nove crianças
    english: nine children
  '10':
    target: dez crianças
    english: ten children
  '11':
    target: onze crianças
    english: eleven children
  '12':
    target: doze crianças
    english: twelve children
