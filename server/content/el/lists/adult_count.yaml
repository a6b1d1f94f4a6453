label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: έναν ενήλικα
    english: one adult
  '2':
    target: δύο ενήλικες
    english: two adults
  '3':
    target: τρεις ενήλικες
    english: three adults
  '4':
    target: τέσσερις ενήλικες
    english: four adults
  '5':
    target: πέντε ενήλικες
    english: five adults
  '6':
    target: έξι ενήλικες
    english: six adults
  '7':
    target: εφτά ενήλικες
    english: seven adults
  '8':
    target: οχτώ ενήλικες
    english: eight adults
  '9':
    target: εννιά ενήλικες
    english: nine adults
  '10':
    target: δέκα ενήλικες
    english: ten adults
  '11':
    target: έντεκα ενήλικες
    english: eleven adults
  '12':
    target: δώδεκα ενήλικες
    english: twelve adults
