label: Size
picker: stepper
default: '40'
items:
  '20':
    target: dvacet
    english: '20'
  '21':
    target: dvacet jedna
    english: '21'
  '22':
    target: dvacet dva
    english: '22'
  '23':
    target: dvacet tři
    english: '23'
  '24':
    target: dvacet čtyři
    english: '24'
  '25':
    target: dvacet pět
    english: '25'
  '26':
    target: dvacet šest
    english: '26'
  '27':
    target: dvacet sedm
    english: '27'
  '28':
    target: dvacet osm
    english: '28'
  '29':
    target: dvacet devět
    english: '29'
  '30':
    target: třicet
    english: '30'
  '31':
    target: třicet jedna
    english: '31'
  '32':
    target: třicet dva
    english: '32'
  '33':
    target: třicet tři
    english: '33'
  '34':
    target: třicet čtyři
    english: '34'
  '35':
    target: třicet pět
    english: '35'
  '36':
    target: třicet šest
    english: '36'
  '37':
    target: třicet sedm
    english: '37'
  '38':
    target: třicet osm
    english: '38'
  '39':
    target: třicet devět
    english: '39'
  '40':
    target: čtyřicet
    english: '40'
  '41':
    target: čtyřicet jedna
    english: '41'
  '42':
    target: čtyřicet dva
    english: '42'
  '43':
    target: čtyřicet tři
    english: '43'
  '44':
    target: čtyřicet čtyři
    english: '44'
  '45':
    target: čtyřicet pět
    english: '45'
  '46':
    target: čtyřicet šest
    english: '46'
  '47':
    target: čtyřicet sedm
    english: '47'
  '48':
    target: čtyřicet osm
    english: '48'
  '49':
    target: čtyřicet devět
    english: '49'
