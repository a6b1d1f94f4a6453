label: How many
picker: stepper
default: '3'
items:
  '1':
    target: ein Stück
    english: one
  '2':
    target: zwei Stück
    english: two
  '3':
    target: drei Stück
    english: three
  '4':
    target: vier Stück
    english: four
  '5':
    target: fünf Stück
    english: five
  '6':
    target: sechs Stück
    english: six
  '7':
    target: sieben Stück
    english: seven
  '8':
    target: acht Stück
    english: eight
  '9':
    target: neun Stück
    english: nine
  '10':
    target: zehn Stück
    english: ten
  '11':
    target: elf Stück
    english: eleven
  '12':
    target: zwölf Stück
    english: twelve
