label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: um selo
    english: one stamp
  '2':
    target: dois selos
    english: two stamps
  '3':
    target: três selos
    english: three stamps
  '4':
    target: quatro selos
    english: four stamps
  '5':
    target: cinco selos
    english: five stamps
  '6':
    target: seis selos
    english: six stamps
  '7':
    target: sete selos
    english: seven stamps
  '8':
    target: oito selos
    english: eight stamps
  '9':
    target: nove selos
    english: nine stamps
  '10':
    target: dez selos
    english: ten stamps
  '11':
    target: onze selos
    english: eleven stamps
  '12':
    target: doze selos
    english: twelve stamps
