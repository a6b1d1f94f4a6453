label: Day
picker: choice
default: today
items:
  today:
    label: Today
    target: bugün
    english: today
  yesterday:
    label: Yesterday
    target: dün
    english: yesterday
  two_days_ago:
    label: Two days ago
    target: iki gün önce
    english: two days ago
  three_days_ago:
    label: Three days ago
    target: üç gün önce
    english: three days ago
  a_week_ago:
    target: bir hafta önce
    english: a week ago
