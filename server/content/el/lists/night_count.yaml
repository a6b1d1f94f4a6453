label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: ένα βράδυ
    english: one night
  '2':
    target: δύο βράδια
    english: two nights
  '3':
    target: τρία βράδια
    english: three nights
  '4':
    target: τέσσερα βράδια
    english: four nights
  '5':
    target: πέντε βράδια
    english: five nights
  '6':
    target: έξι βράδια
    english: six nights
  '7':
    target: εφτά βράδια
    english: seven nights
  '8':
    target: οχτώ βράδια
    english: eight nights
  '9':
    target: εννιά βράδια
    english: nine nights
  '10':
    target: δέκα βράδια
    english: ten nights
  '11':
    target: έντεκα βράδια
    english: eleven nights
  '12':
    target: δώδεκα βράδια
    english: twelve nights
