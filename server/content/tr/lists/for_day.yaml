label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: bugün için
    english: for today
  tomorrow:
    label: Tomorrow
    target: yarın için
    english: for tomorrow
  day_after_tomorrow:
    label: The day after tomorrow
    target: öbür gün için
    english: for the day after tomorrow
  monday:
    label: Monday
    target: pazartesi için
    english: for Monday
  tuesday:
    label: Tuesday
    target: salı için
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: çarşamba için
    english: for Wednesday
  thursday:
    label: Thursday
    target: perşembe için
    english: for Thursday
  friday:
    label: Friday
    target: cuma için
    english: for Friday
  saturday:
    label: Saturday
    target: cumartesi için
    english: for Saturday
  sunday:
    label: Sunday
    target: pazar için
    english: for Sunday
