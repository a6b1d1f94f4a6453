label: How long
picker: choice
default: two_days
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
