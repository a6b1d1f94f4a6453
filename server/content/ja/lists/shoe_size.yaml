label: Size in cm
picker: choice
default: cm_25
items:
  cm_15:
    target: 十五センチ
    pronunciation: jūgo senchi
    audioText: じゅうごせんち
    english: 15 cm
  cm_15_5:
    target: 十五点五センチ
    pronunciation: jūgoten go senchi
    audioText: じゅうごてんごせんち
    english: 15.5 cm
  cm_16:
    target: 十六センチ
    pronunciation: jūroku senchi
    audioText: じゅうろくせんち
    english: 16 cm
  cm_16_5:
    target: 十六点五センチ
    pronunciation: jūrokuten go senchi
    audioText: じゅうろくてんごせんち
    english: 16.5 cm
  cm_17:
    target: 十七センチ
    pronunciation: jūnana senchi
    audioText: じゅうななせんち
    english: 17 cm
  cm_17_5:
    target: 十七点五センチ
    pronunciation: jūnanaten go senchi
    audioText: じゅうななてんごせんち
    english: 17.5 cm
  cm_18:
    target: 十八センチ
    pronunciation: jūhassenchi
    audioText: ジュウハッセンチ
    english: 18 cm
  cm_18_5:
    target: 十八点五センチ
    pronunciation: jūhatten go senchi
    audioText: ジュウハッテンゴセンチ
    english: 18.5 cm
  cm_19:
    target: 十九センチ
    pronunciation: jūkyū senchi
    audioText: じゅうきゅうせんち
    english: 19 cm
  cm_19_5:
    target: 十九点五センチ
    pronunciation: jūkyūten go senchi
    audioText: じゅうきゅうてんごせんち
    english: 19.5 cm
  cm_20:
    target: 二十センチ
    pronunciation: nijussenchi
    audioText: にじゅっせんち
    english: 20 cm
  cm_20_5:
    target: 二十点五センチ
    pronunciation: nijutten go senchi
    audioText: にじゅってんごせんち
    english: 20.5 cm
  cm_21:
    target: 二十一センチ
    pronunciation: nijūissenchi
    audioText: にじゅういっせんち
    english: 21 cm
  cm_21_5:
    target: 二十一点五センチ
    pronunciation: nijūitten go senchi
    audioText: にじゅういってんごせんち
    english: 21.5 cm
  cm_22:
    target: 二十二センチ
    pronunciation: nijūni senchi
    audioText: にじゅうにせんち
    english: 22 cm
  cm_22_5:
    target: 二十二点五センチ
    pronunciation: nijūniten go senchi
    audioText: にじゅうにてんごせんち
    english: 22.5 cm
  cm_23:
    target: 二十三センチ
    pronunciation: nijūsan senchi
    audioText: にじゅうさんせんち
    english: 23 cm
  cm_23_5:
    target: 二十三点五センチ
    pronunciation: nijūsanten go senchi
    audioText: にじゅうさんてんごせんち
    english: 23.5 cm
  cm_24:
    target: 二十四センチ
    pronunciation: nijūyon senchi
    audioText: にじゅうよんせんち
    english: 24 cm
  cm_24_5:
    target: 二十四点五センチ
    pronunciation: nijūyonten go senchi
    audioText: にじゅうよんてんごせんち
    english: 24.5 cm
  cm_25:
    target: 二十五センチ
    pronunciation: nijūgo senchi
    audioText: にじゅうごせんち
    english: 25 cm
  cm_25_5:
    target: 二十五点五センチ
    pronunciation: nijūgoten go senchi
    audioText: にじゅうごてんごせんち
    english: 25.5 cm
  cm_26:
    target: 二十六センチ
    pronunciation: nijūroku senchi
    audioText: にじゅうろくせんち
    english: 26 cm
  cm_26_5:
    target: 二十六点五センチ
    pronunciation: nijūrokuten go senchi
    audioText: にじゅうろくてんごせんち
    english: 26.5 cm
  cm_27:
    target: 二十七センチ
    pronunciation: nijūnana senchi
    audioText: にじゅうななせんち
    english: 27 cm
  cm_27_5:
    target: 二十七点五センチ
    pronunciation: nijūnanaten go senchi
    audioText: にじゅうななてんごせんち
    english: 27.5 cm
  cm_28:
    target: 二十八センチ
    pronunciation: nijūhassenchi
    audioText: ニジュウハッセンチ
    english: 28 cm
  cm_28_5:
    target: 二十八点五センチ
    pronunciation: nijūhatten go senchi
    audioText: ニジュウハッテンゴセンチ
    english: 28.5 cm
  cm_29:
    target: 二十九センチ
    pronunciation: nijūkyū senchi
    audioText: にじゅうきゅうせんち
    english: 29 cm
  cm_29_5:
    target: 二十九点五センチ
    pronunciation: nijūkyūten go senchi
    audioText: にじゅうきゅうてんごせんち
    english: 29.5 cm
  cm_30:
    target: 三十センチ
    pronunciation: sanjussenchi
    audioText: さんじゅっせんち
    english: 30 cm
  cm_30_5:
    target: 三十点五センチ
    pronunciation: sanjutten go senchi
    audioText: さんじゅってんごせんち
    english: 30.5 cm
  cm_31:
    target: 三十一センチ
    pronunciation: sanjūissenchi
    audioText: さんじゅういっせんち
    english: 31 cm
