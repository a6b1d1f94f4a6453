label: How long
picker: choice
default: three_days
items:
  half_day:
    label: Half a day
    target: 半日券
    pronunciation: hannichiken
    audioText: はんにちけん
    english: half a day
  one_day:
    label: One day
    target: 一日券
    pronunciation: ichinichiken
    audioText: いちにちけん
    english: one day
  two_days:
    label: Two days
    target: 二日券
    pronunciation: futsukaken
    audioText: ふつかけん
    english: two days
  three_days:
    label: Three days
    target: 三日券
    pronunciation: mikkaken
    audioText: みっかけん
    english: three days
  four_days:
    label: Four days
    target: 四日券
    pronunciation: yokkaken
    audioText: よっかけん
    english: four days
  five_days:
    label: Five days
    target: 五日券
    pronunciation: itsukaken
    audioText: いつかけん
    english: five days
  six_days:
    label: Six days
    target: 六日券
    pronunciation: muikaken
    audioText: むいかけん
    english: six days
  seven_days:
    label: Seven days
    target: 七日券
    pronunciation: nanokaken
    audioText: なのかけん
    english: seven days
