label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: jednu známku
    english: one stamp
  '2':
    target: dvě známky
    english: two stamps
  '3':
    target: tři známky
    english: three stamps
  '4':
    target: čtyři známky
    english: four stamps
  '5':
    target: pět známek
    english: five stamps
  '6':
    target: šest známek
    english: six stamps
  '7':
    target: sedm známek
    english: seven stamps
  '8':
    target: osm známek
    english: eight stamps
  '9':
    target: devět známek
    english: nine stamps
  '10':
    target: deset známek
    english: ten stamps
  '11':
    target: jedenáct známek
    english: eleven stamps
  '12':
    target: dvanáct známek
    english: twelve stamps
