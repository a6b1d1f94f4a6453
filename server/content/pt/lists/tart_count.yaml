label: Tarts
picker: stepper
default: '2'
items:
  '1':
    target: um pastel de nata
    english: one custard tart
  '2':
    target: dois pastéis de nata
    english: two custard tarts
  '3':
    target: três pastéis de nata
    english: three custard tarts
  '4':
    target: quatro pastéis de nata
    english: four custard tarts
  '5':
    target: cinco pastéis de nata
    english: five custard tarts
  '6':
    target: seis pastéis de nata
    english: six custard tarts
  '7':
    target: sete pastéis de nata
    english: seven custard tarts
  '8':
    target: oito pastéis de nata
    english: eight custard tarts
  '9':
    target: nove pastéis de nata
    english: nine custard tarts
  '10':
    target: dez pastéis de nata
    english: ten custard tarts
  '11':
    target: onze pastéis de nata
    english: eleven custard tarts
  '12':
    target: doze pastéis de nata
    english: twelve custard tarts
