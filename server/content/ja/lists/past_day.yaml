label: Day
picker: choice
default: today
items:
  today:
    target: 今日
    pronunciation: kyō
    audioText: きょう
    english: today
  yesterday:
    target: 昨日
    pronunciation: kinō
    audioText: きのう
    english: yesterday
  day_before_yesterday:
    target: おととい
    pronunciation: ototoi
    english: the day before yesterday
  three_days_ago:
    target: 三日前
    pronunciation: mikka mae
    audioText: みっか前
    english: three days ago
