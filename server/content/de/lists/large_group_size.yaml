label: People
picker: stepper
default: '6'
items:
  '5':
    target: fünf Personen
    english: five
  '6':
    target: sechs Personen
    english: six
  '7':
    target: sieben Personen
    english: seven
  '8':
    target: acht Personen
    english: eight
  '9':
    target: neun Personen
    english: nine
  '10':
    target: zehn Personen
    english: ten
  '11':
    target: elf Personen
    english: eleven
  '12':
    target: zwölf Personen
    english: twelve
