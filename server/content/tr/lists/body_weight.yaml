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
  '71':
    target: yetmiş bir kilo
    english: 71 kilos
  '72':
    target: yetmiş iki kilo
    english: 72 kilos
  '73':
    target: yetmiş üç kilo
    english: 73 kilos
  '74':
    target: yetmiş dört kilo
    english: 74 kilos
  '75':
    target: yetmiş beş kilo
    english: 75 kilos
  '76':
    target: yetmiş altı kilo
    english: 76 kilos
  '77':
    target: yetmiş yedi kilo
    english: 77 kilos
  '78':
    target: yetmiş sekiz kilo
    english: 78 kilos
  '79':
    target: yetmiş dokuz kilo
    english: 79 kilos
  '80':
    target: seksen kilo
    english: 80 kilos
  '81':
    target: seksen bir kilo
    english: 81 kilos
  '82':
    target: seksen iki kilo
    english: 82 kilos
  '83':
    target: seksen üç kilo
    english: 83 kilos
  '84':
    target: seksen dört kilo
    english: 84 kilos
  '85':
    target: seksen beş kilo
    english: 85 kilos
  '86':
    target: seksen altı kilo
    english: 86 kilos
  '87':
    target: seksen yedi kilo
    english: 87 kilos
  '88':
    target: seksen sekiz kilo
    english: 88 kilos
  '89':
    target: seksen dokuz kilo
    english: 89 kilos
  '90':
    target: doksan kilo
    english: 90 kilos
  '91':
    target: doksan bir kilo
    english: 91 kilos
  '92':
    target: doksan iki kilo
    english: 92 kilos
  '93':
    target: doksan üç kilo
    english: 93 kilos
  '94':
    target: doksan dört kilo
    english: 94 kilos
  '95':
    target: doksan beş kilo
    english: 95 kilos
  '96':
    target: doksan altı kilo
    english: 96 kilos
  '97':
    target: doksan yedi kilo
    english: 97 kilos
  '98':
    target: doksan sekiz kilo
    english: 98 kilos
  '99':
    target: doksan dokuz kilo
    english: 99 kilos
  '100':
    target: yüz kilo
    english: 100 kilos
  '101':
    target: yüz bir kilo
    english: 101 kilos
  '102':
    target: yüz iki kilo
    english: 102 kilos
  '103':
    target: yüz üç kilo
    english: 103 kilos
  '104':
    target: yüz dört kilo
    english: 104 kilos
  '105':
    target: yüz beş kilo
    english: 105 kilos
  '106':
    target: yüz altı kilo
    english: 106 kilos
  '107':
    target: yüz yedi kilo
    english: 107 kilos
  '108':
    target: yüz sekiz kilo
    english: 108 kilos
  '109':
    target: yüz dokuz kilo
    english: 109 kilos
  '110':
    target: yüz on kilo
    english: 110 kilos
  '111':
    target: yüz on bir kilo
    english: 111 kilos
  '112':
    target: yüz on iki kilo
    english: 112 kilos
  '113':
    target: yüz on üç kilo
    english: 113 kilos
  '114':
    target: yüz on dört kilo
    english: 114 kilos
  '115':
    target: yüz on beş kilo
    english: 115 kilos
  '116':
    target: yüz on altı kilo
    english: 116 kilos
  '117':
    target: yüz on yedi kilo
    english: 117 kilos
  '118':
    target: yüz on sekiz kilo
    english: 118 kilos
  '119':
    target: yüz on dokuz kilo
    english: 119 kilos
  '120':
    target: yüz yirmi kilo
    english: 120 kilos
