label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: μία μπίρα
    english: one beer
  '2':
    target: δύο μπίρες
    english: two beers
  '3':
    target: τρεις μπίρες
    english: three beers
  '4':
    target: τέσσερις μπίρες
    english: four beers
  '5':
    target: πέντε μπίρες
    english: five beers
  '6':
    target: έξι μπίρες
    english: six beers
  '7':
    target: εφτά μπίρες
    english: seven beers
  '8':
    target: οχτώ μπίρες
    english: eight beers
  '9':
    target: εννιά μπίρες
    english: nine beers
  '10':
    target: δέκα μπίρες
    english: ten beers
  '11':
    target: έντεκα μπίρες
    english: eleven beers
  '12':
    target: δώδεκα μπίρες
    english: twelve beers
