label: Children
picker: stepper
default: '2'
items:
  '1':
    target: ένα παιδί
    english: one child
  '2':
    target: δύο παιδιά
    english: two children
  '3':
    target: τρία παιδιά
    english: three children
  '4':
    target: τέσσερα παιδιά
    english: four children
  '5':
    target: πέντε παιδιά
    english: five children
  '6':
    target: έξι παιδιά
    english: six children
  '7':
    target: εφτά παιδιά
    english: seven children
  '8':
    target: οχτώ παιδιά
    english: eight children
  '9':
    target: εννιά παιδιά
    english: nine children
  '10':
    target: δέκα παιδιά
    english: ten children
  '11':
    target: έντεκα παιδιά
    english: eleven children
  '12':
    target: δώδεκα παιδιά
    english: twelve children
