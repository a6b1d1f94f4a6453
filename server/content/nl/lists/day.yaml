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
    english: Monday
  tuesday:
    label: Tuesday
    target: dinsdag
    english: Tuesday
  wednesday:
    label: Wednesday
    target: woensdag
    english: Wednesday
  thursday:
    label: Thursday
    target: donderdag
    english: Thursday
  friday:
    label: Friday
    target: vrijdag
    english: Friday
  saturday:
    label: Saturday
    target: zaterdag
    english: Saturday
  sunday:
    label: Sunday
    target: zondag
    english: Sunday
