label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: bugün
    english: today
  tomorrow:
    label: Tomorrow
    target: yarın
    english: tomorrow
  day_after_tomorrow:
    label: The day after tomorrow
    target: öbür gün
    english: the day after tomorrow
  monday:
    label: Monday
    target: pazartesi günü
    english: on Monday
  tuesday:
    label: Tuesday
    target: salı günü
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: çarşamba günü
    english: on Wednesday
  thursday:
    label: Thursday
    target: perşembe günü
    english: on Thursday
  friday:
    label: Friday
    target: cuma günü
    english: on Friday
  saturday:
    label: Saturday
    target: cumartesi günü
    english: on Saturday
  sunday:
    label: Sunday
    target: pazar günü
    english: on Sunday
