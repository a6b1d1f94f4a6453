label: How long
picker: choice
default: two_days
items:
  an_hour:
    label: An hour
    target: seit einer Stunde
    english: for an hour
  a_few_hours:
    label: A few hours
    target: seit ein paar Stunden
    english: for a few hours
  a_day:
    label: A day
    target: seit einem Tag
    english: for a day
  two_days:
    label: Two days
    target: seit zwei Tagen
    english: for two days
  three_days:
    label: Three days
    target: seit drei Tagen
    english: for three days
  four_days:
    label: Four days
    target: seit vier Tagen
    english: for four days
  five_days:
    label: Five days
    target: seit fünf Tagen
    english: for five days
  a_week:
    label: A week
    target: seit einer Woche
    english: for a week
  two_weeks:
    label: Two weeks
    target: seit zwei Wochen
    english: for two weeks
  a_month:
    label: A month
    target: seit einem Monat
    english: for a month
