label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: uma mala
    english: one bag
  '2':
    target: duas malas
    english: two bags
  '3':
    target: três malas
    english: three bags
  '4':
    target: quatro malas
    english: four bags
  '5':
    target: cinco malas
    english: five bags
  '6':
    target: seis malas
    english: six bags
  '7':
    target: sete malas
    english: seven bags
  '8':
    target: oito malas
    english: eight bags
  '9':
    target: nove malas
    english: nine bags
  '10':
    target: dez malas
    english: ten bags
  '11':
    target: onze malas
    english: eleven bags
  '12':
    target: doze malas
    english: twelve bags
