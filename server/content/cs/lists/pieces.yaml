label: How many
picker: stepper
default: '3'
items:
  '1':
    target: jeden kus
    english: one
  '2':
    target: dva kusy
    english: two
  '3':
    target: tři kusy
    english: three
  '4':
    target: čtyři kusy
    english: four
  '5':
    target: pět kusů
    english: five
  '6':
    target: šest kusů
    english: six
  '7':
    target: sedm kusů
    english: seven
  '8':
    target: osm kusů
    english: eight
  '9':
    target: devět kusů
    english: nine
  '10':
    target: deset kusů
    english: ten
  '11':
    target: jedenáct kusů
    english: eleven
  '12':
    target: dvanáct kusů
    english: twelve
