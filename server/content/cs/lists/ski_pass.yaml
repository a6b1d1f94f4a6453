label: How long
picker: choice
default: three_days
items:
  half_day:
    label: Half a day
    target: na půl dne
    english: for half a day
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
