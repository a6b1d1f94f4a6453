label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: cuatro semanas
    english: four weeks
  '5':
    target: cinco semanas
    english: five weeks
  '6':
    target: seis semanas
    english: six weeks
  '7':
    target: siete semanas
    english: seven weeks
  '8':
    target: ocho semanas
    english: eight weeks
  '9':
    target: nueve semanas
    english: nine weeks
  '10':
    target: diez semanas
    english: ten weeks
  '11':
    target: once semanas
    english: eleven weeks
  '12':
    target: doce semanas
    english: twelve weeks
  '13':
    target: trece semanas
    english: 13 weeks
  '14':
    target: catorce semanas
    english: 14 weeks
  '15':
    target: quince semanas
    english: 15 weeks
  '16':
    target: dieciséis semanas
    english: 16 weeks
  '17':
    target: diecisiete semanas
    english: 17 weeks
  '18':
    target: dieciocho semanas
    english: 18 weeks
  '19':
    target: diecinueve semanas
    english: 19 weeks
  '20':
    target: veinte semanas
    english: 20 weeks
  '21':
    target: veintiuna semanas
    english: 21 weeks
  '22':
    target: veintidós semanas
    english: 22 weeks
  '23':
    target: veintitrés semanas
    english: 23 weeks
  '24':
    target: veinticuatro semanas
    english: 24 weeks
  '25':
    target: veinticinco semanas
    english: 25 weeks
  '26':
    target: veintiséis semanas
    english: 26 weeks
  '27':
    target: veintisiete semanas
    english: 27 weeks
  '28':
    target: veintiocho semanas
    english: 28 weeks
  '29':
    target: veintinueve semanas
    english: 29 weeks
  '30':
    target: treinta semanas
    english: 30 weeks
  '31':
    target: treinta y una semanas
    english: 31 weeks
  '32':
    target: treinta y dos semanas
    english: 32 weeks
  '33':
    target: treinta y tres semanas
    english: 33 weeks
  '34':
    target: treinta y cuatro semanas
    english: 34 weeks
  '35':
    target: treinta y cinco semanas
    english: 35 weeks
  '36':
    target: treinta y seis semanas
    english: 36 weeks
  '37':
    target: treinta y siete semanas
    english: 37 weeks
  '38':
    target: treinta y ocho semanas
    english: 38 weeks
  '39':
    target: treinta y nueve semanas
    english: 39 weeks
  '40':
    target: cuarenta semanas
    english: 40 weeks
  '41':
    target: cuarenta y una semanas
    english: 41 weeks
  '42':
    target: cuarenta y dos semanas
    english: 42 weeks
