label: Pain
picker: stepper
default: '5'
items:
  '1':
    target: eins
    english: one
  '2':
    target: zwei
    english: two
  '3':
    target: drei
    english: three
  '4':
    target: vier
    english: four
  '5':
    target: fünf
    english: five
  '6':
    target: sechs
    english: six
  '7':
    target: sieben
    english: seven
  '8':
    target: acht
    english: eight
  '9':
    target: neun
    english: nine
  '10':
    target: zehn
    english: ten
