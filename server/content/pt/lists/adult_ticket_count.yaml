label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: um bilhete de adulto
    english: one adult ticket
  '2':
    target: dois bilhetes de adulto
    english: two adult tickets
  '3':
    target: três bilhetes de adulto
    english: three adult tickets
  '4':
    target: quatro bilhetes de adulto
    english: four adult tickets
  '5':
    target: cinco bilhetes de adulto
    english: five adult tickets
  '6':
    target: seis bilhetes de adulto
    english: six adult tickets
  '7':
    target: sete bilhetes de adulto
    english: seven adult tickets
  '8':
    target: oito bilhetes de adulto
    english: eight adult tickets
  '9':
    target: nove bilhetes de adulto
    english: nine adult tickets
  '10':
    target: dez bilhetes de adulto
    english: ten adult tickets
  '11':
    target: onze bilhetes de adulto
    english: eleven adult tickets
  '12':
    target: doze bilhetes de adulto
    english: twelve adult tickets
