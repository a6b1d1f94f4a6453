label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: ha sido hoy
    english: it happened today
  yesterday:
    label: Yesterday
    target: fue ayer
    english: it happened yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: fue anteayer
    english: it happened the day before yesterday
  monday:
    label: Monday
    target: fue el lunes
    english: it happened on Monday
  tuesday:
    label: Tuesday
    target: fue el martes
    english: it happened on Tuesday
  wednesday:
    label: Wednesday
    target: fue el miércoles
    english: it happened on Wednesday
  thursday:
    label: Thursday
    target: fue el jueves
    english: it happened on Thursday
  friday:
    label: Friday
    target: fue el viernes
    english: it happened on Friday
  saturday:
    label: Saturday
    target: fue el sábado
    english: it happened on Saturday
  sunday:
    label: Sunday
    target: fue el domingo
    english: it happened on Sunday
