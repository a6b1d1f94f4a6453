label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: ένα ψωμάκι
    english: one roll
  '2':
    target: δύο ψωμάκια
    english: two rolls
  '3':
    target: τρία ψωμάκια
    english: three rolls
  '4':
    target: τέσσερα ψωμάκια
    english: four rolls
  '5':
    target: πέντε ψωμάκια
    english: five rolls
  '6':
    target: έξι ψωμάκια
    english: six rolls
  '7':
    target: εφτά ψωμάκια
    english: seven rolls
  '8':
    target: οχτώ ψωμάκια
    english: eight rolls
  '9':
    target: εννιά ψωμάκια
    english: nine rolls
  '10':
    target: δέκα ψωμάκια
    english: ten rolls
  '11':
    target: έντεκα ψωμάκια
    english: eleven rolls
  '12':
    target: δώδεκα ψωμάκια
    english: twelve rolls
