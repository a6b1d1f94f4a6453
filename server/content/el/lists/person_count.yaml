label: People
picker: stepper
default: '2'
items:
  '1':
    target: ένα άτομο
    english: one person
  '2':
    target: δύο άτομα
    english: two people
  '3':
    target: τρία άτομα
    english: three people
  '4':
    target: τέσσερα άτομα
    english: four people
  '5':
    target: πέντε άτομα
    english: five people
  '6':
    target: έξι άτομα
    english: six people
  '7':
    target: εφτά άτομα
    english: seven people
  '8':
    target: οχτώ άτομα
    english: eight people
  '9':
    target: εννιά άτομα
    english: nine people
  '10':
    target: δέκα άτομα
    english: ten people
  '11':
    target: έντεκα άτομα
    english: eleven people
  '12':
    target: δώδεκα άτομα
    english: twelve people
