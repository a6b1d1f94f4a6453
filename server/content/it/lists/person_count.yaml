label: People
picker: stepper
default: '2'
items:
  '1':
    target: una persona
    english: one person
  '2':
    target: due persone
    english: two people
  '3':
    target: tre persone
    english: three people
  '4':
    target: quattro persone
    english: four people
  '5':
    target: cinque persone
    english: five people
  '6':
    target: sei persone
    english: six people
  '7':
    target: sette persone
    english: seven people
  '8':
    target: otto persone
    english: eight people
  '9':
    target: nove persone
    english: nine people
  '10':
    target: dieci persone
    english: ten people
  '11':
    target: undici persone
    english: eleven people
  '12':
    target: dodici persone
    english: twelve people
