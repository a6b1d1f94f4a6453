label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: 四週
    pronunciation: yonshū
    audioText: よんしゅう
    english: 4 weeks
  '5':
    target: 五週
    pronunciation: goshū
    audioText: ごしゅう
    english: 5 weeks
  '6':
    target: 六週
    pronunciation: rokushū
    audioText: ろくしゅう
    english: 6 weeks
  '7':
    target: 七週
    pronunciation: nanashū
    audioText: ななしゅう
    english: 7 weeks
  '8':
    target: 八週
    pronunciation: hasshū
    audioText: ハッシュウ
    english: 8 weeks
  '9':
    target: 九週
    pronunciation: kyūshū
    audioText: きゅうしゅう
    english: 9 weeks
  '10':
    target: 十週
    pronunciation: jusshū
    audioText: じゅっしゅう
    english: 10 weeks
  '11':
    target: 十一週
    pronunciation: jūisshū
    audioText: じゅういっしゅう
    english: 11 weeks
  '12':
    target: 十二週
    pronunciation: jūnishū
    audioText: じゅうにしゅう
    english: 12 weeks
  '13':
    target: 十三週
    pronunciation: jūsanshū
    audioText: じゅうさんしゅう
    english: 13 weeks
  '14':
    target: 十四週
    pronunciation: jūyonshū
    audioText: じゅうよんしゅう
    english: 14 weeks
  '15':
    target: 十五週
    pronunciation: jūgoshū
    audioText: じゅうごしゅう
    english: 15 weeks
  '16':
    target: 十六週
    pronunciation: jūrokushū
    audioText: じゅうろくしゅう
    english: 16 weeks
  '17':
    target: 十七週
    pronunciation: jūnanashū
    audioText: じゅうななしゅう
    english: 17 weeks
  '18':
    target: 十八週
    pronunciation: jūhasshū
    audioText: ジュウハッシュウ
    english: 18 weeks
  '19':
    target: 十九週
    pronunciation: jūkyūshū
    audioText: じゅうきゅうしゅう
    english: 19 weeks
  '20':
    target: 二十週
    pronunciation: nijusshū
    audioText: にじゅっしゅう
    english: 20 weeks
  '21':
    target: 二十一週
    pronunciation: nijūisshū
    audioText: にじゅういっしゅう
    english: 21 weeks
  '22':
    target: 二十二週
    pronunciation: nijūnishū
    audioText: にじゅうにしゅう
    english: 22 weeks
  '23':
    target: 二十三週
    pronunciation: nijūsanshū
    audioText: にじゅうさんしゅう
    english: 23 weeks
  '24':
    target: 二十四週
    pronunciation: nijūyonshū
    audioText: にじゅうよんしゅう
    english: 24 weeks
  '25':
    target: 二十五週
    pronunciation: nijūgoshū
    audioText: にじゅうごしゅう
    english: 25 weeks
  '26':
    target: 二十六週
    pronunciation: nijūrokushū
    audioText: にじゅうろくしゅう
    english: 26 weeks
  '27':
    target: 二十七週
    pronunciation: nijūnanashū
    audioText: にじゅうななしゅう
    english: 27 weeks
  '28':
    target: 二十八週
    pronunciation: nijūhasshū
    audioText: ニジュウハッシュウ
    english: 28 weeks
  '29':
    target: 二十九週
    pronunciation: nijūkyūshū
    audioText: にじゅうきゅうしゅう
    english: 29 weeks
  '30':
    target: 三十週
    pronunciation: sanjusshū
    audioText: さんじゅっしゅう
    english: 30 weeks
  '31':
    target: 三十一週
    pronunciation: sanjūisshū
    audioText: さんじゅういっしゅう
    english: 31 weeks
  '32':
    target: 三十二週
    pronunciation: sanjūnishū
    audioText: さんじゅうにしゅう
    english: 32 weeks
  '33':
    target: 三十三週
    pronunciation: sanjūsanshū
    audioText: さんじゅうさんしゅう
    english: 33 weeks
  '34':
    target: 三十四週
    pronunciation: sanjūyonshū
    audioText: さんじゅうよんしゅう
    english: 34 weeks
  '35':
    target: 三十五週
    pronunciation: sanjūgoshū
    audioText: さんじゅうごしゅう
    english: 35 weeks
  '36':
    target: 三十六週
    pronunciation: sanjūrokushū
    audioText: さんじゅうろくしゅう
    english: 36 weeks
  '37':
    target: 三十七週
    pronunciation: sanjūnanashū
    audioText: さんじゅうななしゅう
    english: 37 weeks
  '38':
    target: 三十八週
    pronunciation: sanjūhasshū
    audioText: サンジュウハッシュウ
    english: 38 weeks
  '39':
    target: 三十九週
    pronunciation: sanjūkyūshū
    audioText: さんじゅうきゅうしゅう
    english: 39 weeks
  '40':
    target: 四十週
    pronunciation: yonjusshū
    audioText: よんじゅっしゅう
    english: 40 weeks
  '41':
    target: 四十一週
    pronunciation: yonjūisshū
    audioText: よんじゅういっしゅう
    english: 41 weeks
  '42':
    target: 四十二週
    pronunciation: yonjūnishū
    audioText: よんじゅうにしゅう
    english: 42 weeks
