label: Weeks
picker: stepper
default: '12'
items:
  '5':
    target: pět týdnů
    english: 5 weeks
  '6':
    target: šest týdnů
    english: 6 weeks
  '7':
    target: sedm týdnů
    english: 7 weeks
  '8':
    target: osm týdnů
    english: 8 weeks
  '9':
    target: devět týdnů
    english: 9 weeks
  '10':
    target: deset týdnů
    english: 10 weeks
  '11':
    target: jedenáct týdnů
    english: 11 weeks
  '12':
    target: dvanáct týdnů
    english: 12 weeks
  '13':
    target: třináct týdnů
    english: 13 weeks
  '14':
    target: čtrnáct týdnů
    english: 14 weeks
  '15':
    target: patnáct týdnů
    english: 15 weeks
  '16':
    target: šestnáct týdnů
    english: 16 weeks
  '17':
    target: sedmnáct týdnů
    english: 17 weeks
  '18':
    target: osmnáct týdnů
    english: 18 weeks
  '19':
    target: devatenáct týdnů
    english: 19 weeks
  '20':
    target: dvacet týdnů
    english: 20 weeks
  '21':
    target: dvacet jedna týdnů
    english: 21 weeks
  '22':
    target: dvacet dva týdnů
    english: 22 weeks
  '23':
    target: dvacet tři týdnů
    english: 23 weeks
  '24':
    target: dvacet čtyři týdnů
    english: 24 weeks
  '25':
    target: dvacet pět týdnů
    english: 25 weeks
  '26':
    target: dvacet šest týdnů
    english: 26 weeks
  '27':
    target: dvacet sedm týdnů
    english: 27 weeks
  '28':
    target: dvacet osm týdnů
    english: 28 weeks
  '29':
    target: dvacet devět týdnů
    english: 29 weeks
  '30':
    target: třicet týdnů
    english: 30 weeks
  '31':
    target: třicet jedna týdnů
    english: 31 weeks
  '32':
    target: třicet dva týdnů
    english: 32 weeks
  '33':
    target: třicet tři týdnů
    english: 33 weeks
  '34':
    target: třicet čtyři týdnů
    english: 34 weeks
  '35':
    target: třicet pět týdnů
    english: 35 weeks
  '36':
    target: třicet šest týdnů
    english: 36 weeks
  '37':
    target: třicet sedm týdnů
    english: 37 weeks
  '38':
    target: třicet osm týdnů
    english: 38 weeks
  '39':
    target: třicet devět týdnů
    english: 39 weeks
  '40':
    target: čtyřicet týdnů
    english: 40 weeks
  '41':
    target: čtyřicet jedna týdnů
    english: 41 weeks
  '42':
    target: čtyřicet dva týdnů
    english: 42 weeks
