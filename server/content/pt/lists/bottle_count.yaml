label: Bottles
picker: stepper
default: '2'
items:
  '1':
    target: uma garrafa
    english: one bottle
  '2':
    target: duas garrafas
    english: two bottles
  '3':
    target: três garrafas
    english: three bottles
  '4':
    target: quatro garrafas
    english: four bottles
  '5':
    target: cinco garrafas
    english: five bottles
  '6':
    target: seis garrafas
    english: six bottles
  '7':
    target: sete garrafas
    english: seven bottles
  '8':
    target: oito garrafas
    english: eight bottles
  '9':
    target: nove garrafas
    english: nine bottles
  '10':
    target: dez garrafas
    english: ten bottles
  '11':
    target: onze garrafas
    english: eleven bottles
  '12':
    target: doze garrafas
    english: twelve bottles
