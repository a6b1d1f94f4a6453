label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: hoje
    english: today
  tomorrow:
    label: Tomorrow
    target: amanhã
    english: tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: depois de amanhã
    english: the day after tomorrow
  monday:
    label: Monday
    target: na segunda-feira
    english: on Monday
  tuesday:
    label: Tuesday
    target: na terça-feira
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: na quarta-feira
    english: on Wednesday
  thursday:
    label: Thursday
    target: na quinta-feira
    english: on Thursday
  friday:
    label: Friday
    target: na sexta-feira
    english: on Friday
  saturday:
    label: Saturday
    target: no sábado
    english: on Saturday
  sunday:
    label: Sunday
    target: no domingo
    english: on Sunday
