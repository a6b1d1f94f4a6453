label: Day
picker: choice
default: today
items:
  today:
    target: heute
    english: today
  yesterday:
    target: gestern
    english: yesterday
  day_before_yesterday:
    target: vorgestern
    english: the day before yesterday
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
