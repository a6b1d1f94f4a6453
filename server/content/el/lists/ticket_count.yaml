label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: ένα εισιτήριο
    english: one ticket
  '2':
    target: δύο εισιτήρια
    english: two tickets
  '3':
    target: τρία εισιτήρια
    english: three tickets
  '4':
    target: τέσσερα εισιτήρια
    english: four tickets
  '5':
    target: πέντε εισιτήρια
    english: five tickets
  '6':
    target: έξι εισιτήρια
    english: six tickets
  '7':
    target: εφτά εισιτήρια
    english: seven tickets
  '8':
    target: οχτώ εισιτήρια
    english: eight tickets
  '9':
    target: εννιά εισιτήρια
    english: nine tickets
  '10':
    target: δέκα εισιτήρια
    english: ten tickets
  '11':
    target: έντεκα εισιτήρια
    english: eleven tickets
  '12':
    target: δώδεκα εισιτήρια
    english: twelve tickets
