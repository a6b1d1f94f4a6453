label: People
picker: stepper
default: '2'
items:
  '2':
    target: zwei Personen
    english: two people
  '3':
    target: drei Personen
    english: three people
  '4':
    target: vier Personen
    english: four people
  '5':
    target: fünf Personen
    english: five people
  '6':
    target: sechs Personen
    english: six people
  '7':
    target: sieben Personen
    english: seven people
  '8':
    target: acht Personen
    english: eight people
  '9':
    target: neun Personen
    english: nine people
  '10':
    target: zehn Personen
    english: ten people
  '11':
    target: elf Personen
    english: eleven people
  '12':
    target: zwölf Personen
    english: twelve people
