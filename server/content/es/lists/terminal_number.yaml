label: Terminal
picker: stepper
default: '1'
items:
  '1':
    target: uno
    english: one
  '2':
    target: dos
    english: two
  '3':
    target: tres
    english: three
  '4':
    target: cuatro
    english: four
