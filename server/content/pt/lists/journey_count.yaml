label: Journeys
picker: stepper
default: '2'
items:
  '1':
    target: uma viagem
    english: one journey
  '2':
    target: duas viagens
    english: two journeys
  '3':
    target: três viagens
    english: three journeys
  '4':
    target: quatro viagens
    english: four journeys
  '5':
    target: cinco viagens
    english: five journeys
  '6':
    target: seis viagens
    english: six journeys
  '7':
    target: sete viagens
    english: seven journeys
  '8':
    target: oito viagens
    english: eight journeys
  '9':
    target: nove viagens
    english: nine journeys
  '10':
    target: dez viagens
    english: ten journeys
  '11':
    target: onze viagens
    english: eleven journeys
  '12':
    target: doze viagens
    english: twelve journeys
