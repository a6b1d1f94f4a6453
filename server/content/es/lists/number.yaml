label: Number
picker: stepper
default: '4'
items:
  '1':
    target: uno
    english: one
  '2':
    target: dos
    english: two
  '3':
    target: tres
    english: three
  '4':
    target: cuatro
    english: four
  '5':
    target: cinco
    english: five
  '6':
    target: seis
    english: six
  '7':
    target: siete
    english: seven
  '8':
    target: ocho
    english: eight
  '9':
    target: nueve
    english: nine
  '10':
    target: diez
    english: ten
  '11':
    target: once
    english: eleven
  '12':
    target: doce
    english: twelve
  '13':
    target: trece
    english: '13'
  '14':
    target: catorce
    english: '14'
  '15':
    target: quince
    english: '15'
  '16':
    target: dieciséis
    english: '16'
  '17':
    target: diecisiete
    english: '17'
  '18':
    target: dieciocho
    english: '18'
  '19':
    target: diecinueve
    english: '19'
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
