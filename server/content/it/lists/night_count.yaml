label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: una notte
    english: one night
  '2':
    target: due notti
    english: two nights
  '3':
    target: tre notti
    english: three nights
  '4':
    target: quattro notti
    english: four nights
  '5':
    target: cinque notti
    english: five nights
  '6':
    target: sei notti
    english: six nights
  '7':
    target: sette notti
    english: seven nights
  '8':
    target: otto notti
    english: eight nights
  '9':
    target: nove notti
    english: nine nights
  '10':
    target: dieci notti
    english: ten nights
  '11':
    target: undici notti
    english: eleven nights
  '12':
    target: dodici notti
    english: twelve nights
  '13':
    target: tredici notti
    english: thirteen nights
  '14':
    target: quattordici notti
    english: fourteen nights
