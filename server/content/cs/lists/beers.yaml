label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: jedno pivo
    english: one beer
  '2':
    target: dvě piva
    english: two beers
  '3':
    target: tři piva
    english: three beers
  '4':
    target: čtyři piva
    english: four beers
  '5':
    target: pět piv
    english: five beers
  '6':
    target: šest piv
    english: six beers
  '7':
    target: sedm piv
    english: seven beers
  '8':
    target: osm piv
    english: eight beers
  '9':
    target: devět piv
    english: nine beers
  '10':
    target: deset piv
    english: ten beers
  '11':
    target: jedenáct piv
    english: eleven beers
  '12':
    target: dvanáct piv
    english: twelve beers
