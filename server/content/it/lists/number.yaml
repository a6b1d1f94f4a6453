label: Number
picker: stepper
default: '2'
items:
  '1':
    target: uno
    english: one
  '2':
    target: due
    english: two
  '3':
    target: tre
    english: three
  '4':
    target: quattro
    english: four
  '5':
    target: cinque
    english: five
  '6':
    target: sei
    english: six
  '7':
    target: sette
    english: seven
  '8':
    target: otto
    english: eight
  '9':
    target: nove
    english: nine
  '10':
    target: dieci
    english: ten
  '11':
    target: undici
    english: eleven
  '12':
    target: dodici
    english: twelve
  '13':
    target: tredici
    english: thirteen
  '14':
    target: quattordici
    english: fourteen
  '15':
    target: quindici
    english: fifteen
  '16':
    target: sedici
    english: sixteen
  '17':
    target: diciassette
    english: seventeen
  '18':
    target: diciotto
    english: eighteen
  '19':
    target: diciannove
    english: nineteen
  '20':
    target: venti
    english: twenty
