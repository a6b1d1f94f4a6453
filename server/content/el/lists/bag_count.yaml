label: Suitcases
picker: stepper
default: '2'
items:
  '1':
    target: μία βαλίτσα
    english: one suitcase
  '2':
    target: δύο βαλίτσες
    english: two suitcases
  '3':
    target: τρεις βαλίτσες
    english: three suitcases
  '4':
    target: τέσσερις βαλίτσες
    english: four suitcases
  '5':
    target: πέντε βαλίτσες
    english: five suitcases
  '6':
    target: έξι βαλίτσες
    english: six suitcases
  '7':
    target: εφτά βαλίτσες
    english: seven suitcases
  '8':
    target: οχτώ βαλίτσες
    english: eight suitcases
  '9':
    target: εννιά βαλίτσες
    english: nine suitcases
  '10':
    target: δέκα βαλίτσες
    english: ten suitcases
  '11':
    target: έντεκα βαλίτσες
    english: eleven suitcases
  '12':
    target: δώδεκα βαλίτσες
    english: twelve suitcases
