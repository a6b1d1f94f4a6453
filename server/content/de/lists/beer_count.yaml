label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: ein Bier
    english: one beer
  '2':
    target: zwei Bier
    english: two beers
  '3':
    target: drei Bier
    english: three beers
  '4':
    target: vier Bier
    english: four beers
  '5':
    target: fünf Bier
    english: five beers
  '6':
    target: sechs Bier
    english: six beers
  '7':
    target: sieben Bier
    english: seven beers
  '8':
    target: acht Bier
    english: eight beers
  '9':
    target: neun Bier
    english: nine beers
  '10':
    target: zehn Bier
    english: ten beers
  '11':
    target: elf Bier
    english: eleven beers
  '12':
    target: zwölf Bier
    english: twelve beers
