label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: eine Briefmarke
    english: one stamp
  '2':
    target: zwei Briefmarken
    english: two stamps
  '3':
    target: drei Briefmarken
    english: three stamps
  '4':
    target: vier Briefmarken
    english: four stamps
  '5':
    target: fünf Briefmarken
    english: five stamps
  '6':
    target: sechs Briefmarken
    english: six stamps
  '7':
    target: sieben Briefmarken
    english: seven stamps
  '8':
    target: acht Briefmarken
    english: eight stamps
  '9':
    target: neun Briefmarken
    english: nine stamps
  '10':
    target: zehn Briefmarken
    english: ten stamps
  '11':
    target: elf Briefmarken
    english: eleven stamps
  '12':
    target: zwölf Briefmarken
    english: twelve stamps
