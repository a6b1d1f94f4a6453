label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: einen Koffer
    english: one suitcase
  '2':
    target: zwei Koffer
    english: two suitcases
  '3':
    target: drei Koffer
    english: three suitcases
  '4':
    target: vier Koffer
    english: four suitcases
  '5':
    target: fünf Koffer
    english: five suitcases
  '6':
    target: sechs Koffer
    english: six suitcases
  '7':
    target: sieben Koffer
    english: seven suitcases
  '8':
    target: acht Koffer
    english: eight suitcases
  '9':
    target: neun Koffer
    english: nine suitcases
  '10':
    target: zehn Koffer
    english: ten suitcases
  '11':
    target: elf Koffer
    english: eleven suitcases
  '12':
    target: zwölf Koffer
    english: twelve suitcases
