label: Day
picker: day
default: today
items:
  today:
    label: Today
    target: vandaag
    english: today
  tomorrow:
    label: Tomorrow
    target: morgen
    english: tomorrow
  day_after_tomorrow:
    label: The day after tomorrow
    target: overmorgen
    english: the day after tomorrow
  monday:
    label: Monday
    target: maandag
    english: on Monday
  tuesday:
    label: Tuesday
    target: dinsdag
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: woensdag
    english: on Wednesday
  thursday:
    label: Thursday
    target: donderdag
    english: on Thursday
  friday:
    label: Friday
    target: vrijdag
    english: on Friday
  saturday:
    label: Saturday
    target: zaterdag
    english: on Saturday
  sunday:
    label: Sunday
    target: zondag
    english: on Sunday
