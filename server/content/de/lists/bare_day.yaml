label: Day
picker: day
default: tomorrow
items:
  today:
    target: heute
    english: today
  tomorrow:
    target: morgen
    english: tomorrow
  day_after_tomorrow:
    target: übermorgen
    english: the day after tomorrow
  monday:
    label: Monday
    target: Montag
    english: Monday
  tuesday:
    label: Tuesday
    target: Dienstag
    english: Tuesday
  wednesday:
    label: Wednesday
    target: Mittwoch
    english: Wednesday
  thursday:
    label: Thursday
    target: Donnerstag
    english: Thursday
  friday:
    label: Friday
    target: Freitag
    english: Friday
  saturday:
    label: Saturday
    target: Samstag
    english: Saturday
  sunday:
    label: Sunday
    target: Sonntag
    english: Sunday
