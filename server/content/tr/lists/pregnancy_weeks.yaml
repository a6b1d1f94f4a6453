label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: dört
    english: '4'
  '5':
    target: beş
    english: '5'
  '6':
    target: altı
    english: '6'
  '7':
    target: yedi
    english: '7'
  '8':
    target: sekiz
    english: '8'
  '9':
    target: dokuz
    english: '9'
  '10':
    target: on
    english: '10'
  '11':
    target: on bir
    english: '11'
  '12':
    target: on iki
    english: '12'
  '13':
    target: on üç
    english: '13'
  '14':
    target: on dört
    english: '14'
  '15':
    target: on beş
    english: '15'
  '16':
    target: on altı
    english: '16'
  '17':
    target: on yedi
    english: '17'
  '18':
    target: on sekiz
    english: '18'
  '19':
    target: on dokuz
    english: '19'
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
