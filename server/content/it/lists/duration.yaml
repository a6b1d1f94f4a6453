label: How long
picker: choice
default: three_days
items:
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
  six_days:
    label: Six days
    target: sei giorni
    english: six days
  one_week:
    label: One week
    target: una settimana
    english: one week
  ten_days:
    label: Ten days
    target: dieci giorni
    english: ten days
  two_weeks:
    label: Two weeks
    target: due settimane
    english: two weeks
  three_weeks:
    label: Three weeks
    target: tre settimane
    english: three weeks
  one_month:
    label: One month
    target: un mese
    english: one month
  two_months:
    label: Two months
    target: due mesi
    english: two months
