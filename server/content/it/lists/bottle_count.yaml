label: Bottles
picker: stepper
default: '3'
items:
  '1':
    target: una bottiglia
    english: one bottle
  '2':
    target: due bottiglie
    english: two bottles
  '3':
    target: tre bottiglie
    english: three bottles
  '4':
    target: quattro bottiglie
    english: four bottles
  '5':
    target: cinque bottiglie
    english: five bottles
  '6':
    target: sei bottiglie
    english: six bottles
  '7':
    target: sette bottiglie
    english: seven bottles
  '8':
    target: otto bottiglie
    english: eight bottles
  '9':
    target: nove bottiglie
    english: nine bottles
  '10':
    target: dieci bottiglie
    english: ten bottles
  '11':
    target: undici bottiglie
    english: eleven bottles
  '12':
    target: dodici bottiglie
    english: twelve bottles
