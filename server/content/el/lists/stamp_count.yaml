label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: ένα γραμματόσημο
    english: one stamp
  '2':
    target: δύο γραμματόσημα
    english: two stamps
  '3':
    target: τρία γραμματόσημα
    english: three stamps
  '4':
    target: τέσσερα γραμματόσημα
    english: four stamps
  '5':
    target: πέντε γραμματόσημα
    english: five stamps
  '6':
    target: έξι γραμματόσημα
    english: six stamps
  '7':
    target: εφτά γραμματόσημα
    english: seven stamps
  '8':
    target: οχτώ γραμματόσημα
    english: eight stamps
  '9':
    target: εννιά γραμματόσημα
    english: nine stamps
  '10':
    target: δέκα γραμματόσημα
    english: ten stamps
  '11':
    target: έντεκα γραμματόσημα
    english: eleven stamps
  '12':
    target: δώδεκα γραμματόσημα
    english: twelve stamps
