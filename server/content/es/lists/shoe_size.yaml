label: Size
picker: stepper
default: '40'
items:
  '20':
    target: veinte
    english: '20'
  '21':
    target: veintiuno
    english: '21'
  '22':
    target: veintidós
    english: '22'
  '23':
    target: veintitrés
    english: '23'
  '24':
    target: veinticuatro
    english: '24'
  '25':
    target: veinticinco
    english: '25'
  '26':
    target: veintiséis
    english: '26'
  '27':
    target: veintisiete
    english: '27'
  '28':
    target: veintiocho
    english: '28'
  '29':
    target: veintinueve
    english: '29'
  '30':
    target: treinta
    english: '30'
  '31':
    target: treinta y uno
    english: '31'
  '32':
    target: treinta y dos
    english: '32'
  '33':
    target: treinta y tres
    english: '33'
  '34':
    target: treinta y cuatro
    english: '34'
  '35':
    target: treinta y cinco
    english: '35'
  '36':
    target: treinta y seis
    english: '36'
  '37':
    target: treinta y siete
    english: '37'
  '38':
    target: treinta y ocho
    english: '38'
  '39':
    target: treinta y nueve
    english: '39'
  '40':
    target: cuarenta
    english: '40'
  '41':
    target: cuarenta y uno
    english: '41'
  '42':
    target: cuarenta y dos
    english: '42'
  '43':
    target: cuarenta y tres
    english: '43'
  '44':
    target: cuarenta y cuatro
    english: '44'
  '45':
    target: cuarenta y cinco
    english: '45'
  '46':
    target: cuarenta y seis
    english: '46'
  '47':
    target: cuarenta y siete
    english: '47'
  '48':
    target: cuarenta y ocho
    english: '48'
