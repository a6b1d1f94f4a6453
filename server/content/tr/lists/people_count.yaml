label: People
picker: stepper
default: '2'
items:
  '1':
    target: bir kişi
    english: one person
  '2':
    target: iki kişi
    english: two people
  '3':
    target: üç kişi
    english: three people
  '4':
    target: dört kişi
    english: four people
  '5':
    target: beş kişi
    english: five people
  '6':
    target: altı kişi
    english: six people
  '7':
    target: yedi kişi
    english: seven people
  '8':
    target: sekiz kişi
    english: eight people
  '9':
    target: dokuz kişi
    english: nine people
  '10':
    target: on kişi
    english: ten people
  '11':
    target: on bir kişi
    english: eleven people
  '12':
    target: on iki kişi
    english: twelve people
