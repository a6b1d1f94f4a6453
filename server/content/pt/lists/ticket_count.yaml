label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: um bilhete
    english: one ticket
  '2':
    target: dois bilhetes
    english: two tickets
  '3':
    target: três bilhetes
    english: three tickets
  '4':
    target: quatro bilhetes
    english: four tickets
  '5':
    target: cinco bilhetes
    english: five tickets
  '6':
    target: seis bilhetes
    english: six tickets
  '7':
    target: sete bilhetes
    english: seven tickets
  '8':
    target: oito bilhetes
    english: eight tickets
  '9':
    target: nove bilhetes
    english: nine tickets
  '10':
    target: dez bilhetes
    english: ten tickets
  '11':
    target: onze bilhetes
    english: eleven tickets
  '12':
    target: doze bilhetes
    english: twelve tickets
