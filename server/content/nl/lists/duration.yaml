label: How long
picker: choice
default: one_week
items:
  one_day:
    label: One day
    target: één dag
    english: one day
  two_days:
    label: Two days
    target: twee dagen
    english: two days
  three_days:
    label: Three days
    target: drie dagen
    english: three days
  four_days:
    label: Four days
    target: vier dagen
    english: four days
  five_days:
    label: Five days
    target: vijf dagen
    english: five days
  six_days:
    label: Six days
    target: zes dagen
    english: six days
  one_week:
    label: One week
    target: een week
    english: one week
  ten_days:
    label: Ten days
    target: tien dagen
    english: ten days
  two_weeks:
    label: Two weeks
    target: twee weken
    english: two weeks
  three_weeks:
    label: Three weeks
    target: drie weken
    english: three weeks
  one_month:
    label: One month
    target: een maand
    english: one month
  two_months:
    label: Two months
    target: twee maanden
    english: two months
