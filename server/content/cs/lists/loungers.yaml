label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: jedno lehátko
    english: one sun lounger
  '2':
    target: dvě lehátka
    english: two sun loungers
  '3':
    target: tři lehátka
    english: three sun loungers
  '4':
    target: čtyři lehátka
    english: four sun loungers
  '5':
    target: pět lehátek
    english: five sun loungers
  '6':
    target: šest lehátek
    english: six sun loungers
  '7':
    target: sedm lehátek
    english: seven sun loungers
  '8':
    target: osm lehátek
    english: eight sun loungers
  '9':
    target: devět lehátek
    english: nine sun loungers
  '10':
    target: deset lehátek
    english: ten sun loungers
  '11':
    target: jedenáct lehátek
    english: eleven sun loungers
  '12':
    target: dvanáct lehátek
    english: twelve sun loungers
