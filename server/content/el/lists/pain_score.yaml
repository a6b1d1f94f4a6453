label: Pain
picker: stepper
default: '6'
items:
  '1':
    target: ένα
    english: one
  '2':
    target: δύο
    english: two
  '3':
    target: τρία
    english: three
  '4':
    target: τέσσερα
    english: four
  '5':
    target: πέντε
    english: five
  '6':
    target: έξι
    english: six
  '7':
    target: εφτά
    english: seven
  '8':
    target: οχτώ
    english: eight
  '9':
    target: εννιά
    english: nine
  '10':
    target: δέκα
    english: ten
