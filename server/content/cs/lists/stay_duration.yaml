label: How long
picker: choice
default: one_week
items:
  one_day:
    label: One day
    target: jeden den
    english: for one day
  two_days:
    label: Two days
    target: dva dny
    english: for two days
  three_days:
    label: Three days
    target: tři dny
    english: for three days
  four_days:
    label: Four days
    target: čtyři dny
    english: for four days
  five_days:
    label: Five days
    target: pět dní
    english: for five days
  six_days:
    label: Six days
    target: šest dní
    english: for six days
  one_week:
    label: One week
    target: týden
    english: for one week
  ten_days:
    label: Ten days
    target: deset dní
    english: for ten days
  two_weeks:
    label: Two weeks
    target: dva týdny
    english: for two weeks
  three_weeks:
    label: Three weeks
    target: tři týdny
    english: for three weeks
  one_month:
    label: One month
    target: měsíc
    english: for one month
  two_months:
    label: Two months
    target: dva měsíce
    english: for two months
