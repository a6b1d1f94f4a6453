label: Age
picker: stepper
default: '3'
items:
  '1':
    target: ενός έτους
    english: one
  '2':
    target: δύο ετών
    english: two
  '3':
    target: τριών ετών
    english: three
  '4':
    target: τεσσάρων ετών
    english: four
  '5':
    target: πέντε ετών
    english: five
  '6':
    target: έξι ετών
    english: six
  '7':
    target: εφτά ετών
    english: seven
  '8':
    target: οχτώ ετών
    english: eight
  '9':
    target: εννιά ετών
    english: nine
  '10':
    target: δέκα ετών
    english: ten
  '11':
    target: έντεκα ετών
    english: eleven
