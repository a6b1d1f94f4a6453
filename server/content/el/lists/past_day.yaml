label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: σήμερα
    english: today
  yesterday:
    label: Yesterday
    target: χθες
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: προχθές
    english: the day before yesterday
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
