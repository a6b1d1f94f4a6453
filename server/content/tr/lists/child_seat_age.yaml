label: Age
picker: stepper
default: '3'
items:
  '1':
    target: bir
    english: '1'
  '2':
    target: iki
    english: '2'
  '3':
    target: üç
    english: '3'
  '4':
    target: dört
    english: '4'
  '5':
    target: beş
    english: '5'
  '6':
    target: altı
    english: '6'
  '7':
    target: yedi
    english: '7'
  '8':
    target: sekiz
    english: '8'
  '9':
    target: dokuz
    english: '9'
  '10':
    target: on
    english: '10'
  '11':
    target: on bir
    english: '11'
  '12':
    target: on iki
    english: '12'
