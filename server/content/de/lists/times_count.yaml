label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: einmal
    english: one ticket
  '2':
    target: zweimal
    english: two tickets
  '3':
    target: dreimal
    english: three tickets
  '4':
    target: viermal
    english: four tickets
  '5':
    target: fünfmal
    english: five tickets
  '6':
    target: sechsmal
    english: six tickets
  '7':
    target: siebenmal
    english: seven tickets
  '8':
    target: achtmal
    english: eight tickets
  '9':
    target: neunmal
    english: nine tickets
  '10':
    target: zehnmal
    english: ten tickets
  '11':
    target: elfmal
    english: eleven tickets
  '12':
    target: zwölfmal
    english: twelve tickets
