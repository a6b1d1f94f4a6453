label: How long
picker: choice
default: two_days
items:
  few_minutes:
    label: Few minutes
    target: poucos minutos
    english: a few minutes
  half_an_hour:
    label: Half an hour
    target: meia hora
    english: half an hour
  one_hour:
    label: One hour
    target: uma hora
    english: one hour
  two_hours:
    label: Two hours
    target: duas horas
    english: two hours
  six_hours:
    label: Six hours
    target: seis horas
    english: six hours
  twelve_hours:
    label: Twelve hours
    target: doze horas
    english: twelve hours
  one_day:
    label: One day
    target: um dia
    english: one day
  two_days:
    label: Two days
    target: dois dias
    english: two days
  three_days:
    label: Three days
    target: três dias
    english: three days
  four_days:
    label: Four days
    target: quatro dias
    english: four days
  five_days:
    label: Five days
    target: cinco dias
    english: five days
  six_days:
    label: Six days
    target: seis dias
    english: six days
  one_week:
    label: Week
    target: uma semana
    english: a week
  ten_days:
    label: Ten days
    target: dez dias
    english: ten days
  two_weeks:
    label: Two weeks
    target: duas semanas
    english: two weeks
  three_weeks:
    label: Three weeks
    target: três semanas
    english: three weeks
  one_month:
    label: One month
    target: um mês
    english: one month
  two_months:
    label: Two months
    target: dois meses
    english: two months
  three_months:
    label: Three months
    target: três meses
    english: three months
