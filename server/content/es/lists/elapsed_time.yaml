label: Length of time
picker: choice
default: two_days
items:
  ten_minutes:
    target: diez minutos
    english: ten minutes
  half_hour:
    target: media hora
    english: half an hour
  one_hour:
    target: una hora
    english: an hour
  few_hours:
    target: unas horas
    english: a few hours
  one_day:
    target: un día
    english: a day
  two_days:
    target: dos días
    english: two days
  three_days:
    target: tres días
    english: three days
  four_days:
    target: cuatro días
    english: four days
  five_days:
    target: cinco días
    english: five days
  one_week:
    target: una semana
    english: a week
  two_weeks:
    target: dos semanas
    english: two weeks
  one_month:
    target: un mes
    english: a month
