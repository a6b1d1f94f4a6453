label: How long
picker: choice
default: three_days
items:
  one_day:
    label: One day
    target: une journée
    pronunciation: ewn zhoor-nay
    english: one day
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
  six_days:
    label: Six days
    target: six jours
    pronunciation: see zhoor
    english: six days
  one_week:
    label: One week
    target: une semaine
    pronunciation: ewn suh-mehn
    english: one week
  ten_days:
    label: Ten days
    target: dix jours
    pronunciation: dee zhoor
    english: ten days
  two_weeks:
    label: Two weeks
    target: deux semaines
    pronunciation: duh suh-mehn
    english: two weeks
  three_weeks:
    label: Three weeks
    target: trois semaines
    pronunciation: trwah suh-mehn
    english: three weeks
  one_month:
    label: One month
    target: un mois
    pronunciation: an mwah
    english: one month
  two_months:
    label: Two months
    target: deux mois
    pronunciation: duh mwah
    english: two months
  three_months:
    label: Three months
    target: trois mois
    pronunciation: trwah mwah
    english: three months
