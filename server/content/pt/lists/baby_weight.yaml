label: Weight
picker: stepper
default: '8'
items:
  '3':
    target: três quilos
    english: three kilos
  '4':
    target: quatro quilos
    english: four kilos
  '5':
    target: cinco quilos
    english: five kilos
  '6':
    target: seis quilos
    english: six kilos
  '7':
    target: sete quilos
    english: seven kilos
  '8':
    target: oito quilos
    english: eight kilos
  '9':
    target: nove quilos
    english: nine kilos
  '10':
    target: dez quilos
    english: ten kilos
  '11':
    target: onze quilos
    english: eleven kilos
  '12':
    target: doze quilos
    english: twelve kilos
  '13':
    target: treze quilos
    english: thirteen kilos
  '14':
    target: catorze quilos
    english: fourteen kilos
  '15':
    target: quinze quilos
    english: fifteen kilos
  '16':
    target: dezasseis quilos
    english: sixteen kilos
  '17':
    target: dezassete quilos
    english: seventeen kilos
  '18':
    target: dezoito quilos
    english: eighteen kilos
