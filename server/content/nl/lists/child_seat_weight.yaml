label: Weight
picker: stepper
default: '15'
items:
  '3':
    target: drie kilo
    english: three kilos
  '4':
    target: vier kilo
    english: four kilos
  '5':
    target: vijf kilo
    english: five kilos
  '6':
    target: zes kilo
    english: six kilos
  '7':
    target: zeven kilo
    english: seven kilos
  '8':
    target: acht kilo
    english: eight kilos
  '9':
    target: negen kilo
    english: nine kilos
  '10':
    target: tien kilo
    english: ten kilos
  '11':
    target: elf kilo
    english: eleven kilos
  '12':
    target: twaalf kilo
    english: twelve kilos
  '13':
    target: dertien kilo
    english: 13 kilos
  '14':
    target: veertien kilo
    english: 14 kilos
  '15':
    target: vijftien kilo
    english: 15 kilos
  '16':
    target: zestien kilo
    english: 16 kilos
  '17':
    target: zeventien kilo
    english: 17 kilos
  '18':
    target: achttien kilo
    english: 18 kilos
  '19':
    target: negentien kilo
    english: 19 kilos
  '20':
    target: twintig kilo
    english: 20 kilos
  '21':
    target: eenentwintig kilo
    english: 21 kilos
  '22':
    target: tweeëntwintig kilo
    english: 22 kilos
  '23':
    target: drieëntwintig kilo
    english: 23 kilos
  '24':
    target: vierentwintig kilo
    english: 24 kilos
  '25':
    target: vijfentwintig kilo
    english: 25 kilos
  '26':
    target: zesentwintig kilo
    english: 26 kilos
  '27':
    target: zevenentwintig kilo
    english: 27 kilos
  '28':
    target: achtentwintig kilo
    english: 28 kilos
  '29':
    target: negenentwintig kilo
    english: 29 kilos
  '30':
    target: dertig kilo
    english: 30 kilos
  '31':
    target: eenendertig kilo
    english: 31 kilos
  '32':
    target: tweeëndertig kilo
    english: 32 kilos
  '33':
    target: drieëndertig kilo
    english: 33 kilos
  '34':
    target: vierendertig kilo
    english: 34 kilos
  '35':
    target: vijfendertig kilo
    english: 35 kilos
  '36':
    target: zesendertig kilo
    english: 36 kilos
