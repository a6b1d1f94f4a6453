label: How long
picker: choice
default: two_days
items:
  ten_minutes:
    label: Ten minutes
    target: dix minutes
    pronunciation: dee mee-newt
    english: ten minutes
  half_an_hour:
    label: Half an hour
    target: une demi-heure
    pronunciation: ewn duh-mee uhr
    english: half an hour
  one_hour:
    label: One hour
    target: une heure
    pronunciation: ewn uhr
    english: one hour
  two_hours:
    label: Two hours
    target: deux heures
    pronunciation: duh zuhr
    english: two hours
  few_hours:
    label: Few hours
    target: quelques heures
    pronunciation: kehl-kuh zuhr
    english: a few hours
  one_day:
    label: One day
    target: vingt-quatre heures
    pronunciation: vant-kahtr uhr
    english: 24 hours
  two_days:
    label: Two days
    target: deux jours
    pronunciation: duh zhoor
    english: two days
  three_days:
    label: Three days
    target: trois jours
    pronunciation: trwah zhoor
    english: three days
  four_days:
    label: Four days
    target: quatre jours
    pronunciation: kahtr zhoor
    english: four days
  five_days:
    label: Five days
    target: cinq jours
    pronunciation: sank zhoor
    english: five days
  one_week:
    label: One week
    target: une semaine
    pronunciation: ewn suh-mehn
    english: one week
  two_weeks:
    label: Two weeks
    target: deux semaines
    pronunciation: duh suh-mehn
    english: two weeks
  one_month:
    label: One month
    target: un mois
    pronunciation: an mwah
    english: one month
