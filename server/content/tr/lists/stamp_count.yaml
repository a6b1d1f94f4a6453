label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: bir pul
    english: one stamp
  '2':
    target: iki pul
    english: two stamps
  '3':
    target: üç pul
    english: three stamps
  '4':
    target: dört pul
    english: four stamps
  '5':
    target: beş pul
    english: five stamps
  '6':
    target: altı pul
    english: six stamps
  '7':
    target: yedi pul
    english: seven stamps
  '8':
    target: sekiz pul
    english: eight stamps
  '9':
    target: dokuz pul
    english: nine stamps
  '10':
    target: on pul
    english: ten stamps
  '11':
    target: on bir pul
    english: eleven stamps
  '12':
    target: on iki pul
    english: twelve stamps
