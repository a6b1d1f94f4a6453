label: Minutes
picker: stepper
default: '10'
items:
  '2':
    target: dois minutos
    english: two minutes
  '3':
    target: três minutos
    english: three minutes
  '5':
    target: cinco minutos
    english: five minutes
  '10':
    target: dez minutos
    english: ten minutes
  '15':
    target: quinze minutos
    english: fifteen minutes
  '20':
    target: vinte minutos
    english: twenty minutes
  '25':
    target: vinte e cinco minutos
    english: twenty-five minutes
  '30':
    target: trinta minutos
    english: thirty minutes
  '40':
    target: quarenta minutos
    english: forty minutes
  '45':
    target: quarenta e cinco minutos
    english: forty-five minutes
  '50':
    target: cinquenta minutos
    english: fifty minutes
  '60':
    target: sessenta minutos
    english: sixty minutes
  '90':
    target: noventa minutos
    english: ninety minutes
