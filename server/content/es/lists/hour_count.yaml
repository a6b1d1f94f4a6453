label: Hours
picker: stepper
default: '2'
items:
  '1':
    target: una hora
    english: one hour
  '2':
    target: dos horas
    english: two hours
  '3':
    target: tres horas
    english: three hours
  '4':
    target: cuatro horas
    english: four hours
  '5':
    target: cinco horas
    english: five hours
  '6':
    target: seis horas
    english: six hours
  '7':
    target: siete horas
    english: seven hours
  '8':
    target: ocho horas
    english: eight hours
  '9':
    target: nueve horas
    english: nine hours
  '10':
    target: diez horas
    english: ten hours
  '11':
    target: once horas
    english: eleven hours
  '12':
    target: doce horas
    english: twelve hours
  '24':
    target: veinticuatro horas
    english: 24 hours
  '36':
    target: treinta y seis horas
    english: 36 hours
  '48':
    target: cuarenta y ocho horas
    english: 48 hours
  '72':
    target: setenta y dos horas
    english: 72 hours
