label: Sunbeds
picker: stepper
default: '2'
items:
  '1':
    target: μία ξαπλώστρα
    english: one sunbed
  '2':
    target: δύο ξαπλώστρες
    english: two sunbeds
  '3':
    target: τρεις ξαπλώστρες
    english: three sunbeds
  '4':
    target: τέσσερις ξαπλώστρες
    english: four sunbeds
  '5':
    target: πέντε ξαπλώστρες
    english: five sunbeds
  '6':
    target: έξι ξαπλώστρες
    english: six sunbeds
  '7':
    target: εφτά ξαπλώστρες
    english: seven sunbeds
  '8':
    target: οχτώ ξαπλώστρες
    english: eight sunbeds
  '9':
    target: εννιά ξαπλώστρες
    english: nine sunbeds
  '10':
    target: δέκα ξαπλώστρες
    english: ten sunbeds
  '11':
    target: έντεκα ξαπλώστρες
    english: eleven sunbeds
  '12':
    target: δώδεκα ξαπλώστρες
    english: twelve sunbeds
