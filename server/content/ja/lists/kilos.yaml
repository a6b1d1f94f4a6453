label: Kilos
picker: stepper
default: '10'
items:
  '3':
    target: 三キロ
    pronunciation: sankiro
    audioText: さんきろ
    english: 3 kilos
  '4':
    target: 四キロ
    pronunciation: yonkiro
    audioText: よんきろ
    english: 4 kilos
  '5':
    target: 五キロ
    pronunciation: gokiro
    audioText: ごきろ
    english: 5 kilos
  '6':
    target: 六キロ
    pronunciation: rokkiro
    audioText: ろっきろ
    english: 6 kilos
  '7':
    target: 七キロ
    pronunciation: nanakiro
    audioText: ななきろ
    english: 7 kilos
  '8':
    target: 八キロ
    pronunciation: hachikiro
    audioText: ハチキロ
    english: 8 kilos
  '9':
    target: 九キロ
    pronunciation: kyūkiro
    audioText: きゅうきろ
    english: 9 kilos
  '10':
    target: 十キロ
    pronunciation: jukkiro
    audioText: じゅっきろ
    english: 10 kilos
  '11':
    target: 十一キロ
    pronunciation: jūichikiro
    audioText: じゅういちきろ
    english: 11 kilos
  '12':
    target: 十二キロ
    pronunciation: jūnikiro
    audioText: じゅうにきろ
    english: 12 kilos
  '13':
    target: 十三キロ
    pronunciation: jūsankiro
    audioText: じゅうさんきろ
    english: 13 kilos
  '14':
    target: 十四キロ
    pronunciation: jūyonkiro
    audioText: じゅうよんきろ
    english: 14 kilos
  '15':
    target: 十五キロ
    pronunciation: jūgokiro
    audioText: じゅうごきろ
    english: 15 kilos
  '16':
    target: 十六キロ
    pronunciation: jūrokkiro
    audioText: じゅうろっきろ
    english: 16 kilos
  '17':
    target: 十七キロ
    pronunciation: jūnanakiro
    audioText: じゅうななきろ
    english: 17 kilos
  '18':
    target: 十八キロ
    pronunciation: jūhachikiro
    audioText: ジュウハチキロ
    english: 18 kilos
  '19':
    target: 十九キロ
    pronunciation: jūkyūkiro
    audioText: じゅうきゅうきろ
    english: 19 kilos
  '20':
    target: 二十キロ
    pronunciation: nijukkiro
    audioText: にじゅっきろ
    english: 20 kilos
  '21':
    target: 二十一キロ
    pronunciation: nijūichikiro
    audioText: にじゅういちきろ
    english: 21 kilos
  '22':
    target: 二十二キロ
    pronunciation: nijūnikiro
    audioText: にじゅうにきろ
    english: 22 kilos
  '23':
    target: 二十三キロ
    pronunciation: nijūsankiro
    audioText: にじゅうさんきろ
    english: 23 kilos
  '24':
    target: 二十四キロ
    pronunciation: nijūyonkiro
    audioText: にじゅうよんきろ
    english: 24 kilos
  '25':
    target: 二十五キロ
    pronunciation: nijūgokiro
    audioText: にじゅうごきろ
    english: 25 kilos
  '26':
    target: 二十六キロ
    pronunciation: nijūrokkiro
    audioText: にじゅうろっきろ
    english: 26 kilos
  '27':
    target: 二十七キロ
    pronunciation: nijūnanakiro
    audioText: にじゅうななきろ
    english: 27 kilos
  '28':
    target: 二十八キロ
    pronunciation: nijūhachikiro
    audioText: ニジュウハチキロ
    english: 28 kilos
  '29':
    target: 二十九キロ
    pronunciation: nijūkyūkiro
    audioText: にじゅうきゅうきろ
    english: 29 kilos
  '30':
    target: 三十キロ
    pronunciation: sanjukkiro
    audioText: さんじゅっきろ
    english: 30 kilos
  '31':
    target: 三十一キロ
    pronunciation: sanjūichikiro
    audioText: さんじゅういちきろ
    english: 31 kilos
  '32':
    target: 三十二キロ
    pronunciation: sanjūnikiro
    audioText: さんじゅうにきろ
    english: 32 kilos
  '33':
    target: 三十三キロ
    pronunciation: sanjūsankiro
    audioText: さんじゅうさんきろ
    english: 33 kilos
  '34':
    target: 三十四キロ
    pronunciation: sanjūyonkiro
    audioText: さんじゅうよんきろ
    english: 34 kilos
  '35':
    target: 三十五キロ
    pronunciation: sanjūgokiro
    audioText: さんじゅうごきろ
    english: 35 kilos
  '36':
    target: 三十六キロ
    pronunciation: sanjūrokkiro
    audioText: さんじゅうろっきろ
    english: 36 kilos
  '37':
    target: 三十七キロ
    pronunciation: sanjūnanakiro
    audioText: さんじゅうななきろ
    english: 37 kilos
  '38':
    target: 三十八キロ
    pronunciation: sanjūhachikiro
    audioText: サンジュウハチキロ
    english: 38 kilos
  '39':
    target: 三十九キロ
    pronunciation: sanjūkyūkiro
    audioText: さんじゅうきゅうきろ
    english: 39 kilos
  '40':
    target: 四十キロ
    pronunciation: yonjukkiro
    audioText: よんじゅっきろ
    english: 40 kilos
