label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: oggi
    english: today
  yesterday:
    label: Yesterday
    target: ieri
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: l’altro ieri
    english: the day before yesterday
  monday:
    label: Monday
    target: lunedì
    english: on Monday
  tuesday:
    label: Tuesday
    target: martedì
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: mercoledì
    english: on Wednesday
  thursday:
    label: Thursday
    target: giovedì
    english: on Thursday
  friday:
    label: Friday
    target: venerdì
    english: on Friday
  saturday:
    label: Saturday
    target: sabato
    english: on Saturday
  sunday:
    label: Sunday
    target: domenica
    english: on Sunday
