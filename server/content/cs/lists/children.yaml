label: Children
picker: stepper
default: '2'
items:
  '1':
    target: jedno dítě
    english: one child
  '2':
    target: dvě děti
    english: two children
  '3':
    target: tři děti
    english: three children
  '4':
    target: čtyři děti
    english: four children
  '5':
    target: pět dětí
    english: five children
  '6':
    target: šest dětí
    english: six children
  '7':
    target: sedm dětí
    english: seven children
  '8':
    target: osm dětí
    english: eight children
  '9':
    target: devět dětí
    english: nine children
  '10':
    target: deset dětí
    english: ten children
  '11':
    target: jedenáct dětí
    english: eleven children
  '12':
    target: dvanáct dětí
    english: twelve children
