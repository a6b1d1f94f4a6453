label: Children
picker: stepper
default: '2'
items:
  '1':
    target: ein Kind
    english: one child
  '2':
    target: zwei Kinder
    english: two children
  '3':
    target: drei Kinder
    english: three children
  '4':
    target: vier Kinder
    english: four children
  '5':
    target: fünf Kinder
    english: five children
  '6':
    target: sechs Kinder
    english: six children
  '7':
    target: sieben Kinder
    english: seven children
  '8':
    target: acht Kinder
    english: eight children
  '9':
    target: neun Kinder
    english: nine children
  '10':
    target: zehn Kinder
    english: ten children
  '11':
    target: elf Kinder
    english: eleven children
  '12':
    target: zwölf Kinder
    english: twelve children
