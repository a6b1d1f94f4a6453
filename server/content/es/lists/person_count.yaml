label: People
picker: stepper
default: '2'
items:
  '1':
    target: una persona
    english: one person
  '2':
    target: dos personas
    english: two people
  '3':
    target: tres personas
    english: three people
  '4':
    target: cuatro personas
    english: four people
  '5':
    target: cinco personas
    english: five people
  '6':
    target: seis personas
    english: six people
  '7':
    target: siete personas
    english: seven people
  '8':
    target: ocho personas
    english: eight people
  '9':
    target: nueve personas
    english: nine people
  '10':
    target: diez personas
    english: ten people
  '11':
    target: once personas
    english: eleven people
  '12':
    target: doce personas
    english: twelve people
