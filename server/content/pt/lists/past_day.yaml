label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: hoje
    english: today
  yesterday:
    label: Yesterday
    target: ontem
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: anteontem
    english: the day before yesterday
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
