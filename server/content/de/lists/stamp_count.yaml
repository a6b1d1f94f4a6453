label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: eine Briefmarke für eine Postkarte
    english: one stamp for a postcard
  '2':
    target: zwei Briefmarken für Postkarten
    english: two stamps for postcards
  '3':
    target: drei Briefmarken für Postkarten
    english: three stamps for postcards
  '4':
    target: vier Briefmarken für Postkarten
    english: four stamps for postcards
  '5':
    target: fünf Briefmarken für Postkarten
    english: five stamps for postcards
  '6':
    target: sechs Briefmarken für Postkarten
    english: six stamps for postcards
  '7':
    target: sieben Briefmarken für Postkarten
    english: seven stamps for postcards
  '8':
    target: acht Briefmarken für Postkarten
    english: eight stamps for postcards
  '9':
    target: neun Briefmarken für Postkarten
    english: nine stamps for postcards
  '10':
    target: zehn Briefmarken für Postkarten
    english: ten stamps for postcards
  '11':
    target: elf Briefmarken für Postkarten
    english: eleven stamps for postcards
  '12':
    target: zwölf Briefmarken für Postkarten
    english: twelve stamps for postcards
