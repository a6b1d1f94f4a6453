label: Size
picker: stepper
default: '4'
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
