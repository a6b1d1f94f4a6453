label: Weeks
picker: stepper
default: '12'
items:
  '5':
    target: v pátém týdnu
    english: in week 5
  '6':
    target: v šestém týdnu
    english: in week 6
  '7':
    target: v sedmém týdnu
    english: in week 7
  '8':
    target: v osmém týdnu
    english: in week 8
  '9':
    target: v devátém týdnu
    english: in week 9
  '10':
    target: v desátém týdnu
    english: in week 10
  '11':
    target: v jedenáctém týdnu
    english: in week 11
  '12':
    target: ve dvanáctém týdnu
    english: in week 12
  '13':
    target: ve třináctém týdnu
    english: in week 13
  '14':
    target: ve čtrnáctém týdnu
    english: in week 14
  '15':
    target: v patnáctém týdnu
    english: in week 15
  '16':
    target: v šestnáctém týdnu
    english: in week 16
  '17':
    target: v sedmnáctém týdnu
    english: in week 17
  '18':
    target: v osmnáctém týdnu
    english: in week 18
  '19':
    target: v devatenáctém týdnu
    english: in week 19
  '20':
    target: ve dvacátém týdnu
    english: in week 20
  '21':
    target: ve dvacátém prvním týdnu
    english: in week 21
  '22':
    target: ve dvacátém druhém týdnu
    english: in week 22
  '23':
    target: ve dvacátém třetím týdnu
    english: in week 23
  '24':
    target: ve dvacátém čtvrtém týdnu
    english: in week 24
  '25':
    target: ve dvacátém pátém týdnu
    english: in week 25
  '26':
    target: ve dvacátém šestém týdnu
    english: in week 26
  '27':
    target: ve dvacátém sedmém týdnu
    english: in week 27
  '28':
    target: ve dvacátém osmém týdnu
    english: in week 28
  '29':
    target: ve dvacátém devátém týdnu
    english: in week 29
  '30':
    target: ve třicátém týdnu
    english: in week 30
  '31':
    target: ve třicátém prvním týdnu
    english: in week 31
  '32':
    target: ve třicátém druhém týdnu
    english: in week 32
  '33':
    target: ve třicátém třetím týdnu
    english: in week 33
  '34':
    target: ve třicátém čtvrtém týdnu
    english: in week 34
  '35':
    target: ve třicátém pátém týdnu
    english: in week 35
  '36':
    target: ve třicátém šestém týdnu
    english: in week 36
  '37':
    target: ve třicátém sedmém týdnu
    english: in week 37
  '38':
    target: ve třicátém osmém týdnu
    english: in week 38
  '39':
    target: ve třicátém devátém týdnu
    english: in week 39
  '40':
    target: ve čtyřicátém týdnu
    english: in week 40
  '41':
    target: ve čtyřicátém prvním týdnu
    english: in week 41
  '42':
    target: ve čtyřicátém druhém týdnu
    english: in week 42
