label: Size
picker: stepper
default: '40'
items:
  '20':
    target: twintig
    english: '20'
  '21':
    target: eenentwintig
    english: '21'
  '22':
    target: tweeëntwintig
    english: '22'
  '23':
    target: drieëntwintig
    english: '23'
  '24':
    target: vierentwintig
    english: '24'
  '25':
    target: vijfentwintig
    english: '25'
  '26':
    target: zesentwintig
    english: '26'
  '27':
    target: zevenentwintig
    english: '27'
  '28':
    target: achtentwintig
    english: '28'
  '29':
    target: negenentwintig
    english: '29'
  '30':
    target: dertig
    english: '30'
  '31':
    target: eenendertig
    english: '31'
  '32':
    target: tweeëndertig
    english: '32'
  '33':
    target: drieëndertig
    english: '33'
  '34':
    target: vierendertig
    english: '34'
  '35':
    target: vijfendertig
    english: '35'
  '36':
    target: zesendertig
    english: '36'
  '37':
    target: zevenendertig
    english: '37'
  '38':
    target: achtendertig
    english: '38'
  '39':
    target: negenendertig
    english: '39'
  '40':
    target: veertig
    english: '40'
  '41':
    target: eenenveertig
    english: '41'
  '42':
    target: tweeënveertig
    english: '42'
  '43':
    target: drieënveertig
    english: '43'
  '44':
    target: vierenveertig
    english: '44'
  '45':
    target: vijfenveertig
    english: '45'
  '46':
    target: zesenveertig
    english: '46'
  '47':
    target: zevenenveertig
    english: '47'
  '48':
    target: achtenveertig
    english: '48'
  '49':
    target: negenenveertig
    english: '49'
