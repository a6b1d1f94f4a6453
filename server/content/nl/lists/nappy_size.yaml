label: Size
picker: stepper
default: '4'
items:
  '1':
    target: één
    english: one
  '2':
    target: twee
    english: two
  '3':
    target: drie
    english: three
  '4':
    target: vier
    english: four
  '5':
    target: vijf
    english: five
  '6':
    target: zes
    english: six
  '7':
    target: zeven
    english: seven
