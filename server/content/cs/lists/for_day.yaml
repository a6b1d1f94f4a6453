label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: na dnešek
    english: for today
  tomorrow:
    label: Tomorrow
    target: na zítra
    english: for tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: na pozítří
    english: for the day after tomorrow
  monday:
    label: Monday
    target: na pondělí
    english: for Monday
  tuesday:
    label: Tuesday
    target: na úterý
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: na středu
    english: for Wednesday
  thursday:
    label: Thursday
    target: na čtvrtek
    english: for Thursday
  friday:
    label: Friday
    target: na pátek
    english: for Friday
  saturday:
    label: Saturday
    target: na sobotu
    english: for Saturday
  sunday:
    label: Sunday
    target: na neděli
    english: for Sunday
