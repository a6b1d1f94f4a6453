label: Number
picker: stepper
default: '4'
items:
  '1':
    target: jedna
    english: '1'
  '2':
    target: dva
    english: '2'
  '3':
    target: tři
    english: '3'
  '4':
    target: čtyři
    english: '4'
  '5':
    target: pět
    english: '5'
  '6':
    target: šest
    english: '6'
  '7':
    target: sedm
    english: '7'
  '8':
    target: osm
    english: '8'
  '9':
    target: devět
    english: '9'
  '10':
    target: deset
    english: '10'
  '11':
    target: jedenáct
    english: '11'
  '12':
    target: dvanáct
    english: '12'
  '13':
    target: třináct
    english: '13'
  '14':
    target: čtrnáct
    english: '14'
  '15':
    target: patnáct
    english: '15'
  '16':
    target: šestnáct
    english: '16'
  '17':
    target: sedmnáct
    english: '17'
  '18':
    target: osmnáct
    english: '18'
  '19':
    target: devatenáct
    english: '19'
  '20':
    target: dvacet
    english: '20'
