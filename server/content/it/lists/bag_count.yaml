label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: un bagaglio
    english: one bag
  '2':
    target: due bagagli
    english: two bags
  '3':
    target: tre bagagli
    english: three bags
  '4':
    target: quattro bagagli
    english: four bags
  '5':
    target: cinque bagagli
    english: five bags
  '6':
    target: sei bagagli
    english: six bags
  '7':
    target: sette bagagli
    english: seven bags
  '8':
    target: otto bagagli
    english: eight bags
  '9':
    target: nove bagagli
    english: nine bags
  '10':
    target: dieci bagagli
    english: ten bags
  '11':
    target: undici bagagli
    english: eleven bags
  '12':
    target: dodici bagagli
    english: twelve bags
