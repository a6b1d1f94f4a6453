label: Length of time
picker: choice
default: ten_minutes
items:
  five_minutes:
    label: Five minutes
    target: cinco minutos
    english: five minutes
  ten_minutes:
    label: Ten minutes
    target: diez minutos
    english: ten minutes
  twenty_minutes:
    label: Twenty minutes
    target: veinte minutos
    english: twenty minutes
  half_hour:
    label: Half an hour
    target: media hora
    english: half an hour
  one_hour:
    label: An hour
    target: una hora
    english: an hour
  two_hours:
    label: Two hours
    target: dos horas
    english: two hours
  three_hours:
    label: Three hours
    target: tres horas
    english: three hours
  four_hours:
    label: Four hours
    target: cuatro horas
    english: four hours
  several_hours:
    label: Several hours
    target: varias horas
    english: several hours
