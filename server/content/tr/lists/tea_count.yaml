label: Teas
picker: stepper
default: '2'
items:
  '1':
    target: bir çay
    english: one tea
  '2':
    target: iki çay
    english: two teas
  '3':
    target: üç çay
    english: three teas
  '4':
    target: dört çay
    english: four teas
  '5':
    target: beş çay
    english: five teas
  '6':
    target: altı çay
    english: six teas
  '7':
    target: yedi çay
    english: seven teas
  '8':
    target: sekiz çay
    english: eight teas
  '9':
    target: dokuz çay
    english: nine teas
  '10':
    target: on çay
    english: ten teas
  '11':
    target: on bir çay
    english: eleven teas
  '12':
    target: on iki çay
    english: twelve teas
