label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: per oggi
    english: for today
  tomorrow:
    label: Tomorrow
    target: per domani
    english: for tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: per dopodomani
    english: for the day after tomorrow
  monday:
    label: Monday
    target: per lunedì
    english: for Monday
  tuesday:
    label: Tuesday
    target: per martedì
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: per mercoledì
    english: for Wednesday
  thursday:
    label: Thursday
    target: per giovedì
    english: for Thursday
  friday:
    label: Friday
    target: per venerdì
    english: for Friday
  saturday:
    label: Saturday
    target: per sabato
    english: for Saturday
  sunday:
    label: Sunday
    target: per domenica
    english: for Sunday
