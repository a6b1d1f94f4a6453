label: How long
picker: choice
default: three_days
items:
  half_a_day:
    label: Half a day
    target: einen halben Tag
    english: half a day
  one_day:
    label: One day
    target: einen Tag
    english: one day
  two_days:
    label: Two days
    target: zwei Tage
    english: two days
  three_days:
    label: Three days
    target: drei Tage
    english: three days
  four_days:
    label: Four days
    target: vier Tage
    english: four days
  five_days:
    label: Five days
    target: fünf Tage
    english: five days
  six_days:
    label: Six days
    target: sechs Tage
    english: six days
  one_week:
    label: One week
    target: eine Woche
    english: one week
  ten_days:
    label: Ten days
    target: zehn Tage
    english: ten days
  two_weeks:
    label: Two weeks
    target: zwei Wochen
    english: two weeks
