label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: para hoje
    english: for today
  tomorrow:
    label: Tomorrow
    target: para amanhã
    english: for tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: para depois de amanhã
    english: for the day after tomorrow
  monday:
    label: Monday
    target: para segunda-feira
    english: for Monday
  tuesday:
    label: Tuesday
    target: para terça-feira
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: para quarta-feira
    english: for Wednesday
  thursday:
    label: Thursday
    target: para quinta-feira
    english: for Thursday
  friday:
    label: Friday
    target: para sexta-feira
    english: for Friday
  saturday:
    label: Saturday
    target: para sábado
    english: for Saturday
  sunday:
    label: Sunday
    target: para domingo
    english: for Sunday
