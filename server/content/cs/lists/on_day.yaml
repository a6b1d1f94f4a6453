label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: dnes
    english: today
  tomorrow:
    label: Tomorrow
    target: zítra
    english: tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: pozítří
    english: the day after tomorrow
  monday:
    label: Monday
    target: v pondělí
    english: on Monday
  tuesday:
    label: Tuesday
    target: v úterý
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: ve středu
    english: on Wednesday
  thursday:
    label: Thursday
    target: ve čtvrtek
    english: on Thursday
  friday:
    label: Friday
    target: v pátek
    english: on Friday
  saturday:
    label: Saturday
    target: v sobotu
    english: on Saturday
  sunday:
    label: Sunday
    target: v neděli
    english: on Sunday
