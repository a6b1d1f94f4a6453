label: Hours
picker: stepper
default: '2'
items:
  '1':
    target: bir saat
    english: one hour
  '2':
    target: iki saat
    english: two hours
  '3':
    target: üç saat
    english: three hours
  '4':
    target: dört saat
    english: four hours
  '5':
    target: beş saat
    english: five hours
  '6':
    target: altı saat
    english: six hours
  '7':
    target: yedi saat
    english: seven hours
  '8':
    target: sekiz saat
    english: eight hours
  '9':
    target: dokuz saat
    english: nine hours
  '10':
    target: on saat
    english: ten hours
  '11':
    target: on bir saat
    english: eleven hours
  '12':
    target: on iki saat
    english: twelve hours
