label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: uma espreguiçadeira
    english: one sun lounger
  '2':
    target: duas espreguiçadeiras
    english: two sun loungers
  '3':
    target: três espreguiçadeiras
    english: three sun loungers
  '4':
    target: quatro espreguiçadeiras
    english: four sun loungers
  '5':
    target: cinco espreguiçadeiras
    english: five sun loungers
  '6':
    target: seis espreguiçadeiras
    english: six sun loungers
  '7':
    target: sete espreguiçadeiras
    english: seven sun loungers
  '8':
    target: oito espreguiçadeiras
    english: eight sun loungers
  '9':
    target: nove espreguiçadeiras
    english: nine sun loungers
  '10':
    target: dez espreguiçadeiras
    english: ten sun loungers
  '11':
    target: onze espreguiçadeiras
    english: eleven sun loungers
  '12':
    target: doze espreguiçadeiras
    english: twelve sun loungers
