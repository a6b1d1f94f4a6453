label: Hours
picker: stepper
default: '12'
items:
  '1':
    target: uma hora
    english: one hour
  '2':
    target: duas horas
    english: two hours
  '4':
    target: quatro horas
    english: four hours
  '6':
    target: seis horas
    english: six hours
  '12':
    target: doze horas
    english: twelve hours
  '24':
    target: vinte e quatro horas
    english: twenty-four hours
  '36':
    target: trinta e seis horas
    english: thirty-six hours
  '48':
    target: quarenta e oito horas
    english: forty-eight hours
  '72':
    target: setenta e duas horas
    english: seventy-two hours
  '96':
    target: noventa e seis horas
    english: ninety-six hours
