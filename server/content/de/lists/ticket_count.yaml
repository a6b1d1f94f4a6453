label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: eine Fahrkarte
    english: a ticket
  '2':
    target: zwei Fahrkarten
    english: two tickets
  '3':
    target: drei Fahrkarten
    english: three tickets
  '4':
    target: vier Fahrkarten
    english: four tickets
  '5':
    target: fünf Fahrkarten
    english: five tickets
  '6':
    target: sechs Fahrkarten
    english: six tickets
  '7':
    target: sieben Fahrkarten
    english: seven tickets
  '8':
    target: acht Fahrkarten
    english: eight tickets
  '9':
    target: neun Fahrkarten
    english: nine tickets
  '10':
    target: zehn Fahrkarten
    english: ten tickets
  '11':
    target: elf Fahrkarten
    english: eleven tickets
  '12':
    target: zwölf Fahrkarten
    english: twelve tickets
