label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: dnes
    english: today
  yesterday:
    label: Yesterday
    target: včera
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: předevčírem
    english: the day before yesterday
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
