label: How long
picker: choice
default: one_week
items:
  one_day:
    label: One day
    target: na jeden den
    english: for one day
  two_days:
    label: Two days
    target: na dva dny
    english: for two days
  three_days:
    label: Three days
    target: na tři dny
    english: for three days
  four_days:
    label: Four days
    target: na čtyři dny
    english: for four days
  five_days:
    label: Five days
    target: na pět dní
    english: for five days
  six_days:
    label: Six days
    target: na šest dní
    english: for six days
  one_week:
    label: One week
    target: na týden
    english: for one week
  ten_days:
    label: Ten days
    target: na deset dní
    english: for ten days
  two_weeks:
    label: Two weeks
    target: na dva týdny
    english: for two weeks
  three_weeks:
    label: Three weeks
    target: na tři týdny
    english: for three weeks
  one_month:
    label: One month
    target: na měsíc
    english: for one month
  two_months:
    label: Two months
    target: na dva měsíce
    english: for two months
