label: People
picker: stepper
default: '2'
items:
  '2':
    target: iki
    english: two
  '3':
    target: üç
    english: three
  '4':
    target: dört
    english: four
  '5':
    target: beş
    english: five
  '6':
    target: altı
    english: six
  '7':
    target: yedi
    english: seven
  '8':
    target: sekiz
    english: eight
  '9':
    target: dokuz
    english: nine
  '10':
    target: on
    english: ten
  '11':
    target: on bir
    english: eleven
  '12':
    target: on iki
    english: twelve
