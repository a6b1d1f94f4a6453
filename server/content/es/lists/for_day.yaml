label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: para hoy
    english: for today
  tomorrow:
    label: Tomorrow
    target: para mañana
    english: for tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: para pasado mañana
    english: for the day after tomorrow
  monday:
    label: Monday
    target: para el lunes
    english: for Monday
  tuesday:
    label: Tuesday
    target: para el martes
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: para el miércoles
    english: for Wednesday
  thursday:
    label: Thursday
    target: para el jueves
    english: for Thursday
  friday:
    label: Friday
    target: para el viernes
    english: for Friday
  saturday:
    label: Saturday
    target: para el sábado
    english: for Saturday
  sunday:
    label: Sunday
    target: para el domingo
    english: for Sunday
