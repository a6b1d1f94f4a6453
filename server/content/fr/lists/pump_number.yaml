label: Pump
picker: stepper
default: '4'
items:
  '1':
    target: une
    pronunciation: ewn
    english: one
  '2':
    target: deux
    pronunciation: duh
    english: two
  '3':
    target: trois
    pronunciation: trwah
    english: three
  '4':
    target: quatre
    pronunciation: kahtr
    english: four
  '5':
    target: cinq
    pronunciation: sank
    english: five
  '6':
    target: six
    pronunciation: sees
    english: six
  '7':
    target: sept
    pronunciation: seht
    english: seven
  '8':
    target: huit
    pronunciation: weet
    english: eight
  '9':
    target: neuf
    pronunciation: nuhf
    english: nine
  '10':
    target: dix
    pronunciation: dees
    english: ten
  '11':
    target: onze
    pronunciation: ohnz
    english: eleven
  '12':
    target: douze
    pronunciation: dooz
    english: twelve
