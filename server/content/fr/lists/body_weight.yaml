label: Kilos
picker: stepper
default: '70'
items:
  '3':
    target: trois kilos
    pronunciation: trwah kee-loh
    english: 3 kilos
  '4':
    target: quatre kilos
    pronunciation: kahtr kee-loh
    english: 4 kilos
  '5':
    target: cinq kilos
    pronunciation: sank kee-loh
    english: 5 kilos
  '6':
    target: six kilos
    pronunciation: see kee-loh
    english: 6 kilos
  '7':
    target: sept kilos
    pronunciation: seht kee-loh
    english: 7 kilos
  '8':
    target: huit kilos
    pronunciation: wee kee-loh
    english: 8 kilos
  '9':
    target: neuf kilos
    pronunciation: nuhf kee-loh
    english: 9 kilos
  '10':
    target: dix kilos
    pronunciation: dee kee-loh
    english: 10 kilos
  '11':
    target: onze kilos
    pronunciation: ohnz kee-loh
    english: 11 kilos
  '12':
    target: douze kilos
    pronunciation: dooz kee-loh
    english: 12 kilos
  '13':
    target: treize kilos
    pronunciation: trehz kee-loh
    english: 13 kilos
  '14':
    target: quatorze kilos
    pronunciation: kah-torz kee-loh
    english: 14 kilos
  '15':
    target: quinze kilos
    pronunciation: kanz kee-loh
    english: 15 kilos
  '16':
    target: seize kilos
    pronunciation: sehz kee-loh
    english: 16 kilos
  '17':
    target: dix-sept kilos
    pronunciation: dee-seht kee-loh
    english: 17 kilos
  '18':
    target: dix-huit kilos
    pronunciation: deez-wee kee-loh
    english: 18 kilos
  '19':
    target: dix-neuf kilos
    pronunciation: deez-nuhf kee-loh
    english: 19 kilos
  '20':
    target: vingt kilos
    pronunciation: van kee-loh
    english: 20 kilos
  '21':
    target: vingt et un kilos
    pronunciation: van tay an kee-loh
    english: 21 kilos
  '22':
    target: vingt-deux kilos
    pronunciation: vant-duh kee-loh
    english: 22 kilos
  '23':
    target: vingt-trois kilos
    pronunciation: vant-trwah kee-loh
    english: 23 kilos
  '24':
    target: vingt-quatre kilos
    pronunciation: vant-kahtr kee-loh
    english: 24 kilos
  '25':
    target: vingt-cinq kilos
    pronunciation: vant-sank kee-loh
    english: 25 kilos
  '26':
    target: vingt-six kilos
    pronunciation: vant-see kee-loh
    english: 26 kilos
  '27':
    target: vingt-sept kilos
    pronunciation: vant-seht kee-loh
    english: 27 kilos
  '28':
    target: vingt-huit kilos
    pronunciation: vant-wee kee-loh
    english: 28 kilos
  '29':
    target: vingt-neuf kilos
    pronunciation: vant-nuhf kee-loh
    english: 29 kilos
  '30':
    target: trente kilos
    pronunciation: trahnt kee-loh
    english: 30 kilos
  '31':
    target: trente et un kilos
    pronunciation: trahnt ay an kee-loh
    english: 31 kilos
  '32':
    target: trente-deux kilos
    pronunciation: trahnt-duh kee-loh
    english: 32 kilos
  '33':
    target: trente-trois kilos
    pronunciation: trahnt-trwah kee-loh
    english: 33 kilos
  '34':
    target: trente-quatre kilos
    pronunciation: trahnt-kahtr kee-loh
    english: 34 kilos
  '35':
    target: trente-cinq kilos
    pronunciation: trahnt-sank kee-loh
    english: 35 kilos
  '36':
    target: trente-six kilos
    pronunciation: trahnt-see kee-loh
    english: 36 kilos
  '37':
    target: trente-sept kilos
    pronunciation: trahnt-seht kee-loh
    english: 37 kilos
  '38':
    target: trente-huit kilos
    pronunciation: trahnt-wee kee-loh
    english: 38 kilos
  '39':
    target: trente-neuf kilos
    pronunciation: trahnt-nuhf kee-loh
    english: 39 kilos
  '40':
    target: quarante kilos
    pronunciation: kah-rahnt kee-loh
    english: 40 kilos
  '45':
    target: quarante-cinq kilos
    pronunciation: kah-rahnt-sank kee-loh
    english: 45 kilos
  '50':
    target: cinquante kilos
    pronunciation: san-kahnt kee-loh
    english: 50 kilos
  '55':
    target: cinquante-cinq kilos
    pronunciation: san-kahnt-sank kee-loh
    english: 55 kilos
  '60':
    target: soixante kilos
    pronunciation: swah-sahnt kee-loh
    english: 60 kilos
  '65':
    target: soixante-cinq kilos
    pronunciation: swah-sahnt-sank kee-loh
    english: 65 kilos
  '70':
    target: soixante-dix kilos
    pronunciation: swah-sahnt-dee kee-loh
    english: 70 kilos
  '75':
    target: soixante-quinze kilos
    pronunciation: swah-sahnt-kanz kee-loh
    english: 75 kilos
  '80':
    target: quatre-vingts kilos
    pronunciation: kah-truh-van kee-loh
    english: 80 kilos
  '85':
    target: quatre-vingt-cinq kilos
    pronunciation: kah-truh-van-sank kee-loh
    english: 85 kilos
  '90':
    target: quatre-vingt-dix kilos
    pronunciation: kah-truh-van-dee kee-loh
    english: 90 kilos
  '95':
    target: quatre-vingt-quinze kilos
    pronunciation: kah-truh-van-kanz kee-loh
    english: 95 kilos
  '100':
    target: cent kilos
    pronunciation: sahn kee-loh
    english: 100 kilos
  '105':
    target: cent cinq kilos
    pronunciation: sahn sank kee-loh
    english: 105 kilos
  '110':
    target: cent dix kilos
    pronunciation: sahn dee kee-loh
    english: 110 kilos
  '115':
    target: cent quinze kilos
    pronunciation: sahn kanz kee-loh
    english: 115 kilos
  '120':
    target: cent vingt kilos
    pronunciation: sahn van kee-loh
    english: 120 kilos
  '125':
    target: cent vingt-cinq kilos
    pronunciation: sahn vant-sank kee-loh
    english: 125 kilos
  '130':
    target: cent trente kilos
    pronunciation: sahn trahnt kee-loh
    english: 130 kilos
