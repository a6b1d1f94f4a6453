label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: eine Liege
    english: one sun lounger
  '2':
    target: zwei Liegen
    english: two sun loungers
  '3':
    target: drei Liegen
    english: three sun loungers
  '4':
    target: vier Liegen
    english: four sun loungers
  '5':
    target: fünf Liegen
    english: five sun loungers
  '6':
    target: sechs Liegen
    english: six sun loungers
  '7':
    target: sieben Liegen
    english: seven sun loungers
  '8':
    target: acht Liegen
    english: eight sun loungers
  '9':
    target: neun Liegen
    english: nine sun loungers
  '10':
    target: zehn Liegen
    english: ten sun loungers
  '11':
    target: elf Liegen
    english: eleven sun loungers
  '12':
    target: zwölf Liegen
    english: twelve sun loungers
