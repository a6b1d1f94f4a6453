label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: jeden dospělý
    english: one adult
  '2':
    target: dva dospělí
    english: two adults
  '3':
    target: tři dospělí
    english: three adults
  '4':
    target: čtyři dospělí
    english: four adults
  '5':
    target: pět dospělých
    english: five adults
  '6':
    target: šest dospělých
    english: six adults
  '7':
    target: sedm dospělých
    english: seven adults
  '8':
    target: osm dospělých
    english: eight adults
  '9':
    target: devět dospělých
    english: nine adults
  '10':
    target: deset dospělých
    english: ten adults
  '11':
    target: jedenáct dospělých
    english: eleven adults
  '12':
    target: dvanáct dospělých
    english: twelve adults
