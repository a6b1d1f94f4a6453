label: How long
picker: choice
default: two_hours
items:
  one_hour:
    label: One hour
    target: eine Stunde
    english: one hour
  two_hours:
    label: Two hours
    target: zwei Stunden
    english: two hours
  three_hours:
    label: Three hours
    target: drei Stunden
    english: three hours
  half_a_day:
    label: Half a day
    target: einen halben Tag
    english: half a day
