label: How long
picker: choice
default: two_days
items:
  ten_minutes:
    label: Ten minutes
    target: δέκα λεπτά
    english: ten minutes
  half_an_hour:
    label: Half an hour
    target: μισή ώρα
    english: half an hour
  one_hour:
    label: One hour
    target: μία ώρα
    english: one hour
  few_hours:
    label: Few hours
    target: λίγες ώρες
    english: a few hours
  one_day:
    label: One day
    target: μία μέρα
    english: one day
  two_days:
    label: Two days
    target: δύο μέρες
    english: two days
  three_days:
    label: Three days
    target: τρεις μέρες
    english: three days
  four_days:
    label: Four days
    target: τέσσερις μέρες
    english: four days
  five_days:
    label: Five days
    target: πέντε μέρες
    english: five days
  six_days:
    label: Six days
    target: έξι μέρες
    english: six days
  one_week:
    label: One week
    target: μία εβδομάδα
    english: one week
  ten_days:
    label: Ten days
    target: δέκα μέρες
    english: ten days
  two_weeks:
    label: Two weeks
    target: δύο εβδομάδες
    english: two weeks
  three_weeks:
    label: Three weeks
    target: τρεις εβδομάδες
    english: three weeks
  one_month:
    label: One month
    target: έναν μήνα
    english: one month
  two_months:
    label: Two months
    target: δύο μήνες
    english: two months
