label: How long
picker: choice
default: two_days
items:
  few_minutes:
    label: Few minutes
    target: pochi minuti
    english: a few minutes
  half_an_hour:
    label: Half an hour
    target: mezz’ora
    english: half an hour
  one_hour:
    label: One hour
    target: un’ora
    english: one hour
  few_hours:
    label: Few hours
    target: qualche ora
    english: a few hours
  one_day:
    label: One day
    target: un giorno
    english: one day
  two_days:
    label: Two days
    target: due giorni
    english: two days
  three_days:
    label: Three days
    target: tre giorni
    english: three days
  four_days:
    label: Four days
    target: quattro giorni
    english: four days
  five_days:
    label: Five days
    target: cinque giorni
    english: five days
  one_week:
    label: One week
    target: una settimana
    english: one week
  two_weeks:
    label: Two weeks
    target: due settimane
    english: two weeks
  one_month:
    label: One month
    target: un mese
    english: one month
