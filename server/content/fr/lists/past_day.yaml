label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: aujourd’hui
    pronunciation: oh-zhoor-dwee
    english: today
  yesterday:
    label: Yesterday
    target: hier
    pronunciation: yehr
    english: yesterday
  day_before_yesterday:
    label: Day before yesterday
    target: avant-hier
    pronunciation: ah-vahn-tyehr
    english: the day before yesterday
  monday:
    label: Monday
    target: lundi
    pronunciation: lan-dee
    english: on Monday
  tuesday:
    label: Tuesday
    target: mardi
    pronunciation: mahr-dee
    english: on Tuesday
  wednesday:
    label: Wednesday
    target: mercredi
    pronunciation: mehr-kruh-dee
    english: on Wednesday
  thursday:
    label: Thursday
    target: jeudi
    pronunciation: zhuh-dee
    english: on Thursday
  friday:
    label: Friday
    target: vendredi
    pronunciation: vahn-druh-dee
    english: on Friday
  saturday:
    label: Saturday
    target: samedi
    pronunciation: sahm-dee
    english: on Saturday
  sunday:
    label: Sunday
    target: dimanche
    pronunciation: dee-mahnsh
    english: on Sunday
