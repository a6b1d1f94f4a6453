label: Journeys
picker: stepper
default: '10'
items:
  '1':
    target: una corsa
    english: one journey
  '2':
    target: due corse
    english: two journeys
  '3':
    target: tre corse
    english: three journeys
  '4':
    target: quattro corse
    english: four journeys
  '5':
    target: cinque corse
    english: five journeys
  '6':
    target: sei corse
    english: six journeys
  '7':
    target: sette corse
    english: seven journeys
  '8':
    target: otto corse
    english: eight journeys
  '9':
    target: nove corse
    english: nine journeys
  '10':
    target: dieci corse
    english: ten journeys
  '11':
    target: undici corse
    english: eleven journeys
  '12':
    target: dodici corse
    english: twelve journeys
