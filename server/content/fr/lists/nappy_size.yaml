label: Size
picker: stepper
default: '4'
items:
  '1':
    target: un
    pronunciation: an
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
