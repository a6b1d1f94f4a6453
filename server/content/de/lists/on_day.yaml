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
    target: am Montag
    english: on Monday
  tuesday:
    label: Tuesday
    target: am Dienstag
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: am Mittwoch
    english: on Wednesday
  thursday:
    label: Thursday
    target: am Donnerstag
    english: on Thursday
  friday:
    label: Friday
    target: am Freitag
    english: on Friday
  saturday:
    label: Saturday
    target: am Samstag
    english: on Saturday
  sunday:
    label: Sunday
    target: am Sonntag
    english: on Sunday
