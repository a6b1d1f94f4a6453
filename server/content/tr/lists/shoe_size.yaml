label: Size
picker: stepper
default: '40'
items:
  '20':
    target: yirmi
    english: '20'
  '21':
    target: yirmi bir
    english: '21'
  '22':
    target: yirmi iki
    english: '22'
  '23':
    target: yirmi üç
    english: '23'
  '24':
    target: yirmi dört
    english: '24'
  '25':
    target: yirmi beş
    english: '25'
  '26':
    target: yirmi altı
    english: '26'
  '27':
    target: yirmi yedi
    english: '27'
  '28':
    target: yirmi sekiz
    english: '28'
  '29':
    target: yirmi dokuz
    english: '29'
  '30':
    target: otuz
    english: '30'
  '31':
    target: otuz bir
    english: '31'
  '32':
    target: otuz iki
    english: '32'
  '33':
    target: otuz üç
    english: '33'
  '34':
    target: otuz dört
    english: '34'
  '35':
    target: otuz beş
    english: '35'
  '36':
    target: otuz altı
    english: '36'
  '37':
    target: otuz yedi
    english: '37'
  '38':
    target: otuz sekiz
    english: '38'
  '39':
    target: otuz dokuz
    english: '39'
  '40':
    target: kırk
    english: '40'
  '41':
    target: kırk bir
    english: '41'
  '42':
    target: kırk iki
    english: '42'
  '43':
    target: kırk üç
    english: '43'
  '44':
    target: kırk dört
    english: '44'
  '45':
    target: kırk beş
    english: '45'
  '46':
    target: kırk altı
    english: '46'
  '47':
    target: kırk yedi
    english: '47'
  '48':
    target: kırk sekiz
    english: '48'
