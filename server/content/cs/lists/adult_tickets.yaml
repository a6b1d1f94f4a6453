label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: jednu vstupenku pro dospělého
    english: one adult ticket
  '2':
    target: dvě vstupenky pro dospělé
    english: two adult tickets
  '3':
    target: tři vstupenky pro dospělé
    english: three adult tickets
  '4':
    target: čtyři vstupenky pro dospělé
    english: four adult tickets
  '5':
    target: pět vstupenek pro dospělé
    english: five adult tickets
  '6':
    target: šest vstupenek pro dospělé
    english: six adult tickets
  '7':
    target: sedm vstupenek pro dospělé
    english: seven adult tickets
  '8':
    target: osm vstupenek pro dospělé
    english: eight adult tickets
  '9':
    target: devět vstupenek pro dospělé
    english: nine adult tickets
  '10':
    target: deset vstupenek pro dospělé
    english: ten adult tickets
  '11':
    target: jedenáct vstupenek pro dospělé
    english: eleven adult tickets
  '12':
    target: dvanáct vstupenek pro dospělé
    english: twelve adult tickets
