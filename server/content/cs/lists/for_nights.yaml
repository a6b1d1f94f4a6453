label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: na jednu noc
    english: for one night
  '2':
    target: na dvě noci
    english: for two nights
  '3':
    target: na tři noci
    english: for three nights
  '4':
    target: na čtyři noci
    english: for four nights
  '5':
    target: na pět nocí
    english: for five nights
  '6':
    target: na šest nocí
    english: for six nights
  '7':
    target: na sedm nocí
    english: for seven nights
  '8':
    target: na osm nocí
    english: for eight nights
  '9':
    target: na devět nocí
    english: for nine nights
  '10':
    target: na deset nocí
    english: for ten nights
  '11':
    target: na jedenáct nocí
    english: for eleven nights
  '12':
    target: na dvanáct nocí
    english: for twelve nights
