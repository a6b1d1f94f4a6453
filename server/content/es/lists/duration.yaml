label: Length of time
picker: choice
default: one_week
items:
  one_day:
    target: un día
    english: one day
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
  six_days:
    target: seis días
    english: six days
  one_week:
    target: una semana
    english: a week
  ten_days:
    target: diez días
    english: ten days
  two_weeks:
    target: dos semanas
    english: two weeks
  three_weeks:
    target: tres semanas
    english: three weeks
  one_month:
    target: un mes
    english: a month
  two_months:
    target: dos meses
    english: two months
