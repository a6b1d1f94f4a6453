label: How long
picker: choice
default: two_hours
items:
  half_an_hour:
    target: meia hora
    english: half an hour
  one_hour:
    target: uma hora
    english: one hour
  two_hours:
    target: duas horas
    english: two hours
  three_hours:
    target: três horas
    english: three hours
  four_hours:
    target: quatro horas
    english: four hours
  six_hours:
    target: seis horas
    english: six hours
  eight_hours:
    target: oito horas
    english: eight hours
