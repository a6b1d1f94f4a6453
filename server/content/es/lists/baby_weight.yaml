label: Weight
picker: stepper
default: '8'
items:
  '3':
    target: tres kilos
    english: three kilos
  '4':
    target: cuatro kilos
    english: four kilos
  '5':
    target: cinco kilos
    english: five kilos
  '6':
    target: seis kilos
    english: six kilos
  '7':
    target: siete kilos
    english: seven kilos
  '8':
    target: ocho kilos
    english: eight kilos
  '9':
    target: nueve kilos
    english: nine kilos
  '10':
    target: diez kilos
    english: ten kilos
  '11':
    target: once kilos
    english: eleven kilos
  '12':
    target: doce kilos
    english: twelve kilos
  '13':
    target: trece kilos
    english: 13 kilos
  '14':
    target: catorce kilos
    english: 14 kilos
  '15':
    target: quince kilos
    english: 15 kilos
  '16':
    target: dieciséis kilos
    english: 16 kilos
  '17':
    target: diecisiete kilos
    english: 17 kilos
  '18':
    target: dieciocho kilos
    english: 18 kilos
