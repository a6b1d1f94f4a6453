label: Hours
picker: choice
default: two_hours
items:
  one_hour:
    label: One hour
    target: een uur
    english: one hour
  two_hours:
    label: Two hours
    target: twee uur
    english: two hours
  three_hours:
    label: Three hours
    target: drie uur
    english: three hours
  four_hours:
    label: Four hours
    target: vier uur
    english: four hours
  six_hours:
    label: Six hours
    target: zes uur
    english: six hours
  twelve_hours:
    label: Twelve hours
    target: twaalf uur
    english: twelve hours
