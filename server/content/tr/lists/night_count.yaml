label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: bir gece
    english: one night
  '2':
    target: iki gece
    english: two nights
  '3':
    target: üç gece
    english: three nights
  '4':
    target: dört gece
    english: four nights
  '5':
    target: beş gece
    english: five nights
  '6':
    target: altı gece
    english: six nights
  '7':
    target: yedi gece
    english: seven nights
  '8':
    target: sekiz gece
    english: eight nights
  '9':
    target: dokuz gece
    english: nine nights
  '10':
    target: on gece
    english: ten nights
  '11':
    target: on bir gece
    english: eleven nights
  '12':
    target: on iki gece
    english: twelve nights
