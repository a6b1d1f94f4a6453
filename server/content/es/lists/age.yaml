label: Age
picker: stepper
default: '30'
items:
  '10':
    target: diez años
    english: ten years
  '11':
    target: once años
    english: eleven years
  '12':
    target: doce años
    english: twelve years
  '13':
    target: trece años
    english: 13 years
  '14':
    target: catorce años
    english: 14 years
  '15':
    target: quince años
    english: 15 years
  '16':
    target: dieciséis años
    english: 16 years
  '17':
    target: diecisiete años
    english: 17 years
  '18':
    target: dieciocho años
    english: 18 years
  '19':
    target: diecinueve años
    english: 19 years
  '20':
    target: veinte años
    english: 20 years
  '21':
    target: veintiún años
    english: 21 years
  '22':
    target: veintidós años
    english: 22 years
  '23':
    target: veintitrés años
    english: 23 years
  '24':
    target: veinticuatro años
    english: 24 years
  '25':
    target: veinticinco años
    english: 25 years
  '26':
    target: veintiséis años
    english: 26 years
  '27':
    target: veintisiete años
    english: 27 years
  '28':
    target: veintiocho años
    english: 28 years
  '29':
    target: veintinueve años
    english: 29 years
  '30':
    target: treinta años
    english: 30 years
  '31':
    target: treinta y un años
    english: 31 years
  '32':
    target: treinta y dos años
    english: 32 years
  '33':
    target: treinta y tres años
    english: 33 years
  '34':
    target: treinta y cuatro años
    english: 34 years
  '35':
    target: treinta y cinco años
    english: 35 years
  '36':
    target: treinta y seis años
    english: 36 years
  '37':
    target: treinta y siete años
    english: 37 years
  '38':
    target: treinta y ocho años
    english: 38 years
  '39':
    target: treinta y nueve años
    english: 39 years
  '40':
    target: cuarenta años
    english: 40 years
  '41':
    target: cuarenta y un años
    english: 41 years
  '42':
    target: cuarenta y dos años
    english: 42 years
  '43':
    target: cuarenta y tres años
    english: 43 years
  '44':
    target: cuarenta y cuatro años
    english: 44 years
  '45':
    target: cuarenta y cinco años
    english: 45 years
  '46':
    target: cuarenta y seis años
    english: 46 years
  '47':
    target: cuarenta y siete años
    english: 47 years
  '48':
    target: cuarenta y ocho años
    english: 48 years
  '49':
    target: cuarenta y nueve años
    english: 49 years
  '50':
    target: cincuenta años
    english: 50 years
  '51':
    target: cincuenta y un años
    english: 51 years
  '52':
    target: cincuenta y dos años
    english: 52 years
  '53':
    target: cincuenta y tres años
    english: 53 years
  '54':
    target: cincuenta y cuatro años
    english: 54 years
  '55':
    target: cincuenta y cinco años
    english: 55 years
  '56':
    target: cincuenta y seis años
    english: 56 years
  '57':
    target: cincuenta y siete años
    english: 57 years
  '58':
    target: cincuenta y ocho años
    english: 58 years
  '59':
    target: cincuenta y nueve años
    english: 59 years
  '60':
    target: sesenta años
    english: 60 years
  '61':
    target: sesenta y un años
    english: 61 years
  '62':
    target: sesenta y dos años
    english: 62 years
  '63':
    target: sesenta y tres años
    english: 63 years
  '64':
    target: sesenta y cuatro años
    english: 64 years
  '65':
    target: sesenta y cinco años
    english: 65 years
  '66':
    target: sesenta y seis años
    english: 66 years
  '67':
    target: sesenta y siete años
    english: 67 years
  '68':
    target: sesenta y ocho años
    english: 68 years
  '69':
    target: sesenta y nueve años
    english: 69 years
  '70':
    target: setenta años
    english: 70 years
  '71':
    target: setenta y un años
    english: 71 years
  '72':
    target: setenta y dos años
    english: 72 years
  '73':
    target: setenta y tres años
    english: 73 years
  '74':
    target: setenta y cuatro años
    english: 74 years
  '75':
    target: setenta y cinco años
    english: 75 years
  '76':
    target: setenta y seis años
    english: 76 years
  '77':
    target: setenta y siete años
    english: 77 years
  '78':
    target: setenta y ocho años
    english: 78 years
  '79':
    target: setenta y nueve años
    english: 79 years
  '80':
    target: ochenta años
    english: 80 years
  '81':
    target: ochenta y un años
    english: 81 years
  '82':
    target: ochenta y dos años
    english: 82 years
  '83':
    target: ochenta y tres años
    english: 83 years
  '84':
    target: ochenta y cuatro años
    english: 84 years
  '85':
    target: ochenta y cinco años
    english: 85 years
  '86':
    target: ochenta y seis años
    english: 86 years
  '87':
    target: ochenta y siete años
    english: 87 years
  '88':
    target: ochenta y ocho años
    english: 88 years
  '89':
    target: ochenta y nueve años
    english: 89 years
  '90':
    target: noventa años
    english: 90 years
  '91':
    target: noventa y un años
    english: 91 years
  '92':
    target: noventa y dos años
    english: 92 years
  '93':
    target: noventa y tres años
    english: 93 years
  '94':
    target: noventa y cuatro años
    english: 94 years
  '95':
    target: noventa y cinco años
    english: 95 years
  '96':
    target: noventa y seis años
    english: 96 years
  '97':
    target: noventa y siete años
    english: 97 years
  '98':
    target: noventa y ocho años
    english: 98 years
  '99':
    target: noventa y nueve años
    english: 99 years
