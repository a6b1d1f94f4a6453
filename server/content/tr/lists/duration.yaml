label: How long
picker: choice
default: one_week
items:
  one_day:
    label: One day
    target: bir gün
    english: one day
  two_days:
    label: Two days
    target: iki gün
    english: two days
  three_days:
    label: Three days
    target: üç gün
    english: three days
  four_days:
    label: Four days
    target: dört gün
    english: four days
  five_days:
    label: Five days
    target: beş gün
    english: five days
  six_days:
    label: Six days
    target: altı gün
    english: six days
  one_week:
    label: One week
    target: bir hafta
    english: one week
  ten_days:
    label: Ten days
    target: on gün
    english: ten days
  two_weeks:
    label: Two weeks
    target: iki hafta
    english: two weeks
  three_weeks:
    label: Three weeks
    target: üç hafta
    english: three weeks
  one_month:
    label: One month
    target: bir ay
    english: one month
  two_months:
    label: Two months
    target: iki ay
    english: two months
