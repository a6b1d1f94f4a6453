label: People
picker: stepper
default: '5'
items:
  '2':
    target: met zijn tweeën
    english: two
  '3':
    target: met zijn drieën
    english: three
  '4':
    target: met zijn vieren
    english: four
  '5':
    target: met zijn vijven
    english: five
  '6':
    target: met zijn zessen
    english: six
  '7':
    target: met zijn zevenen
    english: seven
  '8':
    target: met zijn achten
    english: eight
  '9':
    target: met zijn negenen
    english: nine
  '10':
    target: met zijn tienen
    english: ten
  '11':
    target: met zijn elven
    english: eleven
  '12':
    target: met zijn twaalven
    english: twelve
