label: Weight
picker: stepper
default: '15'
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
  '19':
    target: diecinueve kilos
    english: 19 kilos
  '20':
    target: veinte kilos
    english: 20 kilos
  '21':
    target: veintiún kilos
    english: 21 kilos
  '22':
    target: veintidós kilos
    english: 22 kilos
  '23':
    target: veintitrés kilos
    english: 23 kilos
  '24':
    target: veinticuatro kilos
    english: 24 kilos
  '25':
    target: veinticinco kilos
    english: 25 kilos
  '26':
    target: veintiséis kilos
    english: 26 kilos
  '27':
    target: veintisiete kilos
    english: 27 kilos
  '28':
    target: veintiocho kilos
    english: 28 kilos
  '29':
    target: veintinueve kilos
    english: 29 kilos
  '30':
    target: treinta kilos
    english: 30 kilos
  '31':
    target: treinta y un kilos
    english: 31 kilos
  '32':
    target: treinta y dos kilos
    english: 32 kilos
  '33':
    target: treinta y tres kilos
    english: 33 kilos
  '34':
    target: treinta y cuatro kilos
    english: 34 kilos
  '35':
    target: treinta y cinco kilos
    english: 35 kilos
  '36':
    target: treinta y seis kilos
    english: 36 kilos
