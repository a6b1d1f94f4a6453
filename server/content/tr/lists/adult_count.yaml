label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: bir tam
    english: one adult
  '2':
    target: iki tam
    english: two adults
  '3':
    target: üç tam
    english: three adults
  '4':
    target: dört tam
    english: four adults
  '5':
    target: beş tam
    english: five adults
  '6':
    target: altı tam
    english: six adults
  '7':
    target: yedi tam
    english: seven adults
  '8':
    target: sekiz tam
    english: eight adults
  '9':
    target: dokuz tam
    english: nine adults
  '10':
    target: on tam
    english: ten adults
  '11':
    target: on bir tam
    english: eleven adults
  '12':
    target: on iki tam
    english: twelve adults
