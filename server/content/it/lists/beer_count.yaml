label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: una birra
    english: one beer
  '2':
    target: due birre
    english: two beers
  '3':
    target: tre birre
    english: three beers
  '4':
    target: quattro birre
    english: four beers
  '5':
    target: cinque birre
    english: five beers
  '6':
    target: sei birre
    english: six beers
  '7':
    target: sette birre
    english: seven beers
  '8':
    target: otto birre
    english: eight beers
  '9':
    target: nove birre
    english: nine beers
  '10':
    target: dieci birre
    english: ten beers
  '11':
    target: undici birre
    english: eleven beers
  '12':
    target: dodici birre
    english: twelve beers
