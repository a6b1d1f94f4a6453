label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: eine Nacht
    english: one night
  '2':
    target: zwei Nächte
    english: two nights
  '3':
    target: drei Nächte
    english: three nights
  '4':
    target: vier Nächte
    english: four nights
  '5':
    target: fünf Nächte
    english: five nights
  '6':
    target: sechs Nächte
    english: six nights
  '7':
    target: sieben Nächte
    english: seven nights
  '8':
    target: acht Nächte
    english: eight nights
  '9':
    target: neun Nächte
    english: nine nights
  '10':
    target: zehn Nächte
    english: ten nights
  '11':
    target: elf Nächte
    english: eleven nights
  '12':
    target: zwölf Nächte
    english: twelve nights
  '13':
    target: dreizehn Nächte
    english: thirteen nights
  '14':
    target: vierzehn Nächte
    english: fourteen nights
