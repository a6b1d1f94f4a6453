label: Bottles
picker: stepper
default: '3'
items:
  '1':
    target: jednu lahev
    english: one bottle
  '2':
    target: dvě lahve
    english: two bottles
  '3':
    target: tři lahve
    english: three bottles
  '4':
    target: čtyři lahve
    english: four bottles
  '5':
    target: pět lahví
    english: five bottles
  '6':
    target: šest lahví
    english: six bottles
  '7':
    target: sedm lahví
    english: seven bottles
  '8':
    target: osm lahví
    english: eight bottles
  '9':
    target: devět lahví
    english: nine bottles
  '10':
    target: deset lahví
    english: ten bottles
  '11':
    target: jedenáct lahví
    english: eleven bottles
  '12':
    target: dvanáct lahví
    english: twelve bottles
