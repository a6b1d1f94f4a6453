label: How long
picker: choice
default: one_week
items:
  one_day:
    label: One day
    target: bir günlük
    english: one day
  two_days:
    label: Two days
    target: iki günlük
    english: two days
  three_days:
    label: Three days
    target: üç günlük
    english: three days
  four_days:
    label: Four days
    target: dört günlük
    english: four days
  five_days:
    label: Five days
    target: beş günlük
    english: five days
  six_days:
    label: Six days
    target: altı günlük
    english: six days
  one_week:
    label: One week
    target: bir haftalık
    english: one week
  ten_days:
    label: Ten days
    target: on günlük
    english: ten days
  two_weeks:
    label: Two weeks
    target: iki haftalık
    english: two weeks
  three_weeks:
    label: Three weeks
    target: üç haftalık
    english: three weeks
  one_month:
    label: One month
    target: bir aylık
    english: one month
  two_months:
    label: Two months
    target: iki aylık
    english: two months
