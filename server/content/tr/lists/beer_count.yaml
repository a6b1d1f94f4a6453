label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: bir bira
    english: one beer
  '2':
    target: iki bira
    english: two beers
  '3':
    target: üç bira
    english: three beers
  '4':
    target: dört bira
    english: four beers
  '5':
    target: beş bira
    english: five beers
  '6':
    target: altı bira
    english: six beers
  '7':
    target: yedi bira
    english: seven beers
  '8':
    target: sekiz bira
    english: eight beers
  '9':
    target: dokuz bira
    english: nine beers
  '10':
    target: on bira
    english: ten beers
  '11':
    target: on bir bira
    english: eleven beers
  '12':
    target: on iki bira
    english: twelve beers
