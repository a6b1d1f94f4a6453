label: How long
picker: choice
default: three_days
items:
  half_a_day:
    label: Half a day
    target: meio dia
    english: half a day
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
