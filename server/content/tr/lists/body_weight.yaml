label: Weight
picker: stepper
default: '15'
items:
  '3':
    target: üç kilo
    english: 3 kilos
  '4':
    target: dört kilo
    english: 4 kilos
  '5':
    target: beş kilo
    english: 5 kilos
  '6':
    target: altı kilo
    english: 6 kilos
  '7':
    target: yedi kilo
    english: 7 kilos
  '8':
    target: sekiz kilo
    english: 8 kilos
  '9':
    target: dokuz kilo
    english: 9 kilos
  '10':
    target: on kilo
    english: 10 kilos
  '11':
    target: on bir kilo
    english: 11 kilos
  '12':
    target: on iki kilo
    english: 12 kilos
  '13':
    target: on üç kilo
    english: 13 kilos
  '14':
    target: on dört kilo
    english: 14 kilos
  '15':
    target: on beş kilo
    english: 15 kilos
  '16':
    target: on altı kilo
    english: 16 kilos
  '17':
    target: on yedi kilo
    english: 17 kilos
  '18':
    target: on sekiz kilo
    english: 18 kilos
  '19':
    target: on dokuz kilo
    english: 19 kilos
  '20':
    target: yirmi kilo
    english: 20 kilos
  '21':
    target: yirmi bir kilo
    english: 21 kilos
  '22':
    target: yirmi iki kilo
    english: 22 kilos
  '23':
    target: yirmi üç kilo
    english: 23 kilos
  '24':
    target: yirmi dört kilo
    english: 24 kilos
  '25':
    target: yirmi beş kilo
    english: 25 kilos
  '26':
    target: yirmi altı kilo
    english: 26 kilos
  '27':
    target: yirmi yedi kilo
    english: 27 kilos
  '28':
    target: yirmi sekiz kilo
    english: 28 kilos
  '29':
    target: yirmi dokuz kilo
    english: 29 kilos
  '30':
    target: otuz kilo
    english: 30 kilos
  '31':
    target: otuz bir kilo
    english: 31 kilos
  '32':
    target: otuz iki kilo
    english: 32 kilos
  '33':
    target: otuz üç kilo
    english: 33 kilos
  '34':
    target: otuz dört kilo
    english: 34 kilos
  '35':
    target: otuz beş kilo
    english: 35 kilos
  '36':
    target: otuz altı kilo
    english: 36 kilos
  '37':
    target: otuz yedi kilo
    english: 37 kilos
  '38':
    target: otuz sekiz kilo
    english: 38 kilos
  '39':
    target: otuz dokuz kilo
    english: 39 kilos
  '40':
    target: kırk kilo
    english: 40 kilos
  '41':
    target: kırk bir kilo
    english: 41 kilos
  '42':
    target: kırk iki kilo
    english: 42 kilos
  '43':
    target: kırk üç kilo
    english: 43 kilos
  '44':
    target: kırk dört kilo
    english: 44 kilos
  '45':
    target: kırk beş kilo
    english: 45 kilos
  '46':
    target: kırk altı kilo
    english: 46 kilos
  '47':
    target: kırk yedi kilo
    english: 47 kilos
  '48':
    target: kırk sekiz kilo
    english: 48 kilos
  '49':
    target: kırk dokuz kilo
    english: 49 kilos
  '50':
    target: elli kilo
    english: 50 kilos
  '51':
    target: elli bir kilo
    english: 51 kilos
  '52':
    target: elli iki kilo
    english: 52 kilos
  '53':
    target: elli üç kilo
    english: 53 kilos
  '54':
    target: elli dört kilo
    english: 54 kilos
  '55':
    target: elli beş kilo
    english: 55 kilos
  '56':
    target: elli altı kilo
    english: 56 kilos
  '57':
    target: elli yedi kilo
    english: 57 kilos
  '58':
    target: elli sekiz kilo
    english: 58 kilos
  '59':
    target: elli dokuz kilo
    english: 59 kilos
  '60':
    target: altmış kilo
    english: 60 kilos
  '61':
    target: altmış bir kilo
    english: 61 kilos
  '62':
    target: altmış iki kilo
    english: 62 kilos
  '63':
    target: altmış üç kilo
    english: 63 kilos
  '64':
    target: altmış dört kilo
    english: 64 kilos
  '65':
    target: altmış beş kilo
    english: 65 kilos
  '66':
    target: altmış altı kilo
    english: 66 kilos
  '67':
    target: altmış yedi kilo
    english: 67 kilos
  '68':
    target: altmış sekiz kilo
    english: 68 kilos
  '69':
    target: altmış dokuz kilo
    english: 69 kilos
  '70':
    target: yetmiş kilo
    english: 70 kilos
