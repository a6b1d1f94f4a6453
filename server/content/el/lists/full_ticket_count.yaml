label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: ένα κανονικό εισιτήριο
    english: one full-price ticket
  '2':
    target: δύο κανονικά εισιτήρια
    english: two full-price tickets
  '3':
    target: τρία κανονικά εισιτήρια
    english: three full-price tickets
  '4':
    target: τέσσερα κανονικά εισιτήρια
    english: four full-price tickets
  '5':
    target: πέντε κανονικά εισιτήρια
    english: five full-price tickets
  '6':
    target: έξι κανονικά εισιτήρια
    english: six full-price tickets
  '7':
    target: εφτά κανονικά εισιτήρια
    english: seven full-price tickets
  '8':
    target: οχτώ κανονικά εισιτήρια
    english: eight full-price tickets
  '9':
    target: εννιά κανονικά εισιτήρια
    english: nine full-price tickets
  '10':
    target: δέκα κανονικά εισιτήρια
    english: ten full-price tickets
  '11':
    target: έντεκα κανονικά εισιτήρια
    english: eleven full-price tickets
  '12':
    target: δώδεκα κανονικά εισιτήρια
    english: twelve full-price tickets
