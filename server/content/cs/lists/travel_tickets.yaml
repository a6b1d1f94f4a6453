label: Tickets
picker: stepper
default: '1'
items:
  '1':
    target: jednu jízdenku
    english: one ticket
  '2':
    target: dvě jízdenky
    english: two tickets
  '3':
    target: tři jízdenky
    english: three tickets
  '4':
    target: čtyři jízdenky
    english: four tickets
  '5':
    target: pět jízdenek
    english: five tickets
  '6':
    target: šest jízdenek
    english: six tickets
  '7':
    target: sedm jízdenek
    english: seven tickets
  '8':
    target: osm jízdenek
    english: eight tickets
  '9':
    target: devět jízdenek
    english: nine tickets
  '10':
    target: deset jízdenek
    english: ten tickets
  '11':
    target: jedenáct jízdenek
    english: eleven tickets
  '12':
    target: dvanáct jízdenek
    english: twelve tickets
