label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: hoy
    english: today
  tomorrow:
    label: Tomorrow
    target: mañana
    english: tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: pasado mañana
    english: the day after tomorrow
  monday:
    label: Monday
    target: el lunes
    english: on Monday
  tuesday:
    label: Tuesday
    target: el martes
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: el miércoles
    english: on Wednesday
  thursday:
    label: Thursday
    target: el jueves
    english: on Thursday
  friday:
    label: Friday
    target: el viernes
    english: on Friday
  saturday:
    label: Saturday
    target: el sábado
    english: on Saturday
  sunday:
    label: Sunday
    target: el domingo
    english: on Sunday
