label: Age
picker: stepper
default: '30'
items:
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
  '49':
    target: kırk dokuz
    english: '49'
  '50':
    target: elli
    english: '50'
  '51':
    target: elli bir
    english: '51'
  '52':
    target: elli iki
    english: '52'
  '53':
    target: elli üç
    english: '53'
  '54':
    target: elli dört
    english: '54'
  '55':
    target: elli beş
    english: '55'
  '56':
    target: elli altı
    english: '56'
  '57':
    target: elli yedi
    english: '57'
  '58':
    target: elli sekiz
    english: '58'
  '59':
    target: elli dokuz
    english: '59'
  '60':
    target: altmış
    english: '60'
  '61':
    target: altmış bir
    english: '61'
  '62':
    target: altmış iki
    english: '62'
  '63':
    target: altmış üç
    english: '63'
  '64':
    target: altmış dört
    english: '64'
  '65':
    target: altmış beş
    english: '65'
  '66':
    target: altmış altı
    english: '66'
  '67':
    target: altmış yedi
    english: '67'
  '68':
    target: altmış sekiz
    english: '68'
  '69':
    target: altmış dokuz
    english: '69'
  '70':
    target: yetmiş
    english: '70'
  '71':
    target: yetmiş bir
    english: '71'
  '72':
    target: yetmiş iki
    english: '72'
  '73':
    target: yetmiş üç
    english: '73'
  '74':
    target: yetmiş dört
    english: '74'
  '75':
    target: yetmiş beş
    english: '75'
  '76':
    target: yetmiş altı
    english: '76'
  '77':
    target: yetmiş yedi
    english: '77'
  '78':
    target: yetmiş sekiz
    english: '78'
  '79':
    target: yetmiş dokuz
    english: '79'
  '80':
    target: seksen
    english: '80'
  '81':
    target: seksen bir
    english: '81'
  '82':
    target: seksen iki
    english: '82'
  '83':
    target: seksen üç
    english: '83'
  '84':
    target: seksen dört
    english: '84'
  '85':
    target: seksen beş
    english: '85'
  '86':
    target: seksen altı
    english: '86'
  '87':
    target: seksen yedi
    english: '87'
  '88':
    target: seksen sekiz
    english: '88'
  '89':
    target: seksen dokuz
    english: '89'
  '90':
    target: doksan
    english: '90'
  '91':
    target: doksan bir
    english: '91'
  '92':
    target: doksan iki
    english: '92'
  '93':
    target: doksan üç
    english: '93'
  '94':
    target: doksan dört
    english: '94'
  '95':
    target: doksan beş
    english: '95'
  '96':
    target: doksan altı
    english: '96'
  '97':
    target: doksan yedi
    english: '97'
  '98':
    target: doksan sekiz
    english: '98'
  '99':
    target: doksan dokuz
    english: '99'
