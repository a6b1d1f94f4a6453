label: Hours
picker: stepper
default: '2'
items:
  '1':
    target: μία ώρα
    english: one hour
  '2':
    target: δύο ώρες
    english: two hours
  '3':
    target: τρεις ώρες
    english: three hours
  '4':
    target: τέσσερις ώρες
    english: four hours
  '5':
    target: πέντε ώρες
    english: five hours
  '6':
    target: έξι ώρες
    english: six hours
  '7':
    target: εφτά ώρες
    english: seven hours
  '8':
    target: οχτώ ώρες
    english: eight hours
  '9':
    target: εννιά ώρες
    english: nine hours
  '10':
    target: δέκα ώρες
    english: ten hours
  '11':
    target: έντεκα ώρες
    english: eleven hours
  '12':
    target: δώδεκα ώρες
    english: twelve hours
  '18':
    target: δεκαοχτώ ώρες
    english: eighteen hours
  '24':
    target: είκοσι τέσσερις ώρες
    english: twenty-four hours
  '36':
    target: τριάντα έξι ώρες
    english: thirty-six hours
  '48':
    target: σαράντα οχτώ ώρες
    english: forty-eight hours
  '72':
    target: εβδομήντα δύο ώρες
    english: seventy-two hours
  '96':
    target: ενενήντα έξι ώρες
    english: ninety-six hours
