label: Age
picker: stepper
default: '30'
items:
  '20':
    target: veinte años
    english: 20 years
  '25':
    target: veinticinco años
    english: 25 years
  '30':
    target: treinta años
    english: 30 years
  '35':
    target: treinta y cinco años
    english: 35 years
  '40':
    target: cuarenta años
    english: 40 years
  '45':
    target: cuarenta y cinco años
    english: 45 years
  '50':
    target: cincuenta años
    english: 50 years
  '55':
    target: cincuenta y cinco años
    english: 55 years
  '60':
    target: sesenta años
    english: 60 years
  '65':
    target: sesenta y cinco años
    english: 65 years
  '70':
    target: setenta años
    english: 70 years
  '75':
    target: setenta y cinco años
    english: 75 years
  '80':
    target: ochenta años
    english: 80 years
