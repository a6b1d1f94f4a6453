label: How long
picker: choice
default: for_two_days
items:
  for_an_hour:
    label: For an hour
    target: bir saattir
    english: for an hour
  for_a_few_hours:
    label: For a few hours
    target: birkaç saattir
    english: for a few hours
  since_this_morning:
    label: Since this morning
    target: bu sabahtan beri
    english: since this morning
  since_last_night:
    label: Since last night
    target: dün geceden beri
    english: since last night
  since_yesterday:
    label: Since yesterday
    target: dünden beri
    english: since yesterday
  for_two_days:
    label: For two days
    target: iki gündür
    english: for two days
  for_three_days:
    label: For three days
    target: üç gündür
    english: for three days
  for_four_days:
    label: For four days
    target: dört gündür
    english: for four days
  for_five_days:
    label: For five days
    target: beş gündür
    english: for five days
  for_a_week:
    label: For a week
    target: bir haftadır
    english: for a week
  for_two_weeks:
    label: For two weeks
    target: iki haftadır
    english: for two weeks
  for_a_month:
    label: For a month
    target: bir aydır
    english: for a month
