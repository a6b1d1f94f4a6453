label: Day
picker: day
default: tomorrow
items:
  today:
    target: 今日
    pronunciation: kyō
    audioText: きょう
    english: today
  tomorrow:
    target: 明日
    pronunciation: ashita
    audioText: あした
    english: tomorrow
  day_after_tomorrow:
    target: あさって
    pronunciation: asatte
    english: the day after tomorrow
  monday:
    label: Monday
    target: 月曜日
    pronunciation: getsuyōbi
    english: on Monday
  tuesday:
    label: Tuesday
    target: 火曜日
    pronunciation: kayōbi
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: 水曜日
    pronunciation: suiyōbi
    english: on Wednesday
  thursday:
    label: Thursday
    target: 木曜日
    pronunciation: mokuyōbi
    english: on Thursday
  friday:
    label: Friday
    target: 金曜日
    pronunciation: kin’yōbi
    english: on Friday
  saturday:
    label: Saturday
    target: 土曜日
    pronunciation: doyōbi
    english: on Saturday
  sunday:
    label: Sunday
    target: 日曜日
    pronunciation: nichiyōbi
    english: on Sunday
