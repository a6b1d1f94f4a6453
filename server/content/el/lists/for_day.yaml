label: Day
picker: day
default: tomorrow
items:
  today:
    label: Today
    target: για σήμερα
    english: for today
  tomorrow:
    label: Tomorrow
    target: για αύριο
    english: for tomorrow
  day_after_tomorrow:
    label: Day after tomorrow
    target: για μεθαύριο
    english: for the day after tomorrow
  monday:
    label: Monday
    target: για τη Δευτέρα
    english: for Monday
  tuesday:
    label: Tuesday
    target: για την Τρίτη
    english: for Tuesday
  wednesday:
    label: Wednesday
    target: για την Τετάρτη
    english: for Wednesday
  thursday:
    label: Thursday
    target: για την Πέμπτη
    english: for Thursday
  friday:
    label: Friday
    target: για την Παρασκευή
    english: for Friday
  saturday:
    label: Saturday
    target: για το Σάββατο
    english: for Saturday
  sunday:
    label: Sunday
    target: για την Κυριακή
    english: for Sunday
