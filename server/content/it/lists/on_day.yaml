label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: oggi
    english: today
  tomorrow:
    label: Tomorrow
    target: domani
    english: tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: dopodomani
    english: the day after tomorrow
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
