label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: σήμερα
    english: today
  tomorrow:
    label: Tomorrow
    target: αύριο
    english: tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: μεθαύριο
    english: the day after tomorrow
  monday:
    label: Monday
    target: τη Δευτέρα
    english: on Monday
  tuesday:
    label: Tuesday
    target: την Τρίτη
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: την Τετάρτη
    english: on Wednesday
  thursday:
    label: Thursday
    target: την Πέμπτη
    english: on Thursday
  friday:
    label: Friday
    target: την Παρασκευή
    english: on Friday
  saturday:
    label: Saturday
    target: το Σάββατο
    english: on Saturday
  sunday:
    label: Sunday
    target: την Κυριακή
    english: on Sunday
