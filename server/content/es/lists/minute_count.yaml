label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: cinco minutos
    english: five minutes
  '10':
    target: diez minutos
    english: ten minutes
  '15':
    target: quince minutos
    english: 15 minutes
  '20':
    target: veinte minutos
    english: 20 minutes
  '25':
    target: veinticinco minutos
    english: 25 minutes
  '30':
    target: treinta minutos
    english: 30 minutes
  '35':
    target: treinta y cinco minutos
    english: 35 minutes
  '40':
    target: cuarenta minutos
    english: 40 minutes
  '45':
    target: cuarenta y cinco minutos
    english: 45 minutes
  '50':
    target: cincuenta minutos
    english: 50 minutes
  '55':
    target: cincuenta y cinco minutos
    english: 55 minutes
  '60':
    target: sesenta minutos
    english: 60 minutes
