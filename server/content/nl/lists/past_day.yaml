label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: vandaag
    english: today
  yesterday:
    label: Yesterday
    target: gisteren
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: eergisteren
    english: the day before yesterday
