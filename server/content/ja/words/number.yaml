'0':
  target: ゼロ
  pronunciation: zero
'1':
  target: 一
  pronunciation: ichi
  audioText: いち
'2':
  target: 二
  pronunciation: ni
  audioText: に
'3':
  target: 三
  pronunciation: san
  audioText: さん
'4':
  target: 四
  pronunciation: yon
  audioText: よん
'5':
  target: 五
  pronunciation: go
  audioText: ご
'6':
  target: 六
  pronunciation: roku
  audioText: ろく
'7':
  target: 七
  pronunciation: nana
  audioText: なな
'8':
  target: 八
  pronunciation: hachi
  audioText: ハチ
'9':
  target: 九
  pronunciation: kyū
  audioText: きゅう
'10':
  target: 十
  pronunciation: jū
  audioText: じゅう
'11':
  target: 十一
  pronunciation: jūichi
  audioText: じゅういち
'12':
  target: 十二
  pronunciation: jūni
  audioText: じゅうに
'13':
  target: 十三
  pronunciation: jūsan
  audioText: じゅうさん
'14':
  target: 十四
  pronunciation: jūyon
  audioText: じゅうよん
'15':
  target: 十五
  pronunciation: jūgo
  audioText: じゅうご
'16':
  target: 十六
  pronunciation: jūroku
  audioText: じゅうろく
'17':
  target: 十七
  pronunciation: jūnana
  audioText: じゅうなな
'18':
  target: 十八
  pronunciation: jūhachi
  audioText: ジュウハチ
'19':
  target: 十九
  pronunciation: jūkyū
  audioText: じゅうきゅう
'20':
  target: 二十
  pronunciation: nijū
  audioText: にじゅう
'21':
  target: 二十一
  pronunciation: nijūichi
  audioText: にじゅういち
'22':
  target: 二十二
  pronunciation: nijūni
  audioText: にじゅうに
'23':
  target: 二十三
  pronunciation: nijūsan
  audioText: にじゅうさん
'24':
  target: 二十四
  pronunciation: nijūyon
  audioText: にじゅうよん
'25':
  target: 二十五
  pronunciation: nijūgo
  audioText: にじゅうご
'26':
  target: 二十六
  pronunciation: nijūroku
  audioText: にじゅうろく
'27':
  target: 二十七
  pronunciation: nijūnana
  audioText: にじゅうなな
'28':
  target: 二十八
  pronunciation: nijūhachi
  audioText: ニジュウハチ
'29':
  target: 二十九
  pronunciation: nijūkyū
  audioText: にじゅうきゅう
'30':
  target: 三十
  pronunciation: sanjū
  audioText: さんじゅう
'31':
  target: 三十一
  pronunciation: sanjūichi
  audioText: さんじゅういち
'32':
  target: 三十二
  pronunciation: sanjūni
  audioText: さんじゅうに
'33':
  target: 三十三
  pronunciation: sanjūsan
  audioText: さんじゅうさん
'34':
  target: 三十四
  pronunciation: sanjūyon
  audioText: さんじゅうよん
'35':
  target: 三十五
  pronunciation: sanjūgo
  audioText: さんじゅうご
'36':
  target: 三十六
  pronunciation: sanjūroku
  audioText: さんじゅうろく
'37':
  target: 三十七
  pronunciation: sanjūnana
  audioText: さんじゅうなな
'38':
  target: 三十八
  pronunciation: sanjūhachi
  audioText: サンジュウハチ
'39':
  target: 三十九
  pronunciation: sanjūkyū
  audioText: さんじゅうきゅう
'40':
  target: 四十
  pronunciation: yonjū
  audioText: よんじゅう
'41':
  target: 四十一
  pronunciation: yonjūichi
  audioText: よんじゅういち
'42':
  target: 四十二
  pronunciation: yonjūni
  audioText: よんじゅうに
'43':
  target: 四十三
  pronunciation: yonjūsan
  audioText: よんじゅうさん
'44':
  target: 四十四
  pronunciation: yonjūyon
  audioText: よんじゅうよん
'45':
  target: 四十五
  pronunciation: yonjūgo
  audioText: よんじゅうご
'46':
  target: 四十六
  pronunciation: yonjūroku
  audioText: よんじゅうろく
'47':
  target: 四十七
  pronunciation: yonjūnana
  audioText: よんじゅうなな
'48':
  target: 四十八
  pronunciation: yonjūhachi
  audioText: ヨンジュウハチ
'49':
  target: 四十九
  pronunciation: yonjūkyū
  audioText: よんじゅうきゅう
'50':
  target: 五十
  pronunciation: gojū
  audioText: ごじゅう
'51':
  target: 五十一
  pronunciation: gojūichi
  audioText: ごじゅういち
'52':
  target: 五十二
  pronunciation: gojūni
  audioText: ごじゅうに
'53':
  target: 五十三
  pronunciation: gojūsan
  audioText: ごじゅうさん
'54':
  target: 五十四
  pronunciation: gojūyon
  audioText: ごじゅうよん
'55':
  target: 五十五
  pronunciation: gojūgo
  audioText: ごじゅうご
'56':
  target: 五十六
  pronunciation: gojūroku
  audioText: ごじゅうろく
'57':
  target: 五十七
  pronunciation: gojūnana
  audioText: ごじゅうなな
'58':
  target: 五十八
  pronunciation: gojūhachi
  audioText: ゴジュウハチ
'59':
  target: 五十九
  pronunciation: gojūkyū
  audioText: ごじゅうきゅう
'60':
  target: 六十
  pronunciation: rokujū
  audioText: ろくじゅう
'61':
  target: 六十一
  pronunciation: rokujūichi
  audioText: ろくじゅういち
'62':
  target: 六十二
  pronunciation: rokujūni
  audioText: ろくじゅうに
'63':
  target: 六十三
  pronunciation: rokujūsan
  audioText: ろくじゅうさん
'64':
  target: 六十四
  pronunciation: rokujūyon
  audioText: ろくじゅうよん
'65':
  target: 六十五
  pronunciation: rokujūgo
  audioText: ろくじゅうご
'66':
  target: 六十六
  pronunciation: rokujūroku
  audioText: ろくじゅうろく
'67':
  target: 六十七
  pronunciation: rokujūnana
  audioText: ろくじゅうなな
'68':
  target: 六十八
  pronunciation: rokujūhachi
  audioText: ロクジュウハチ
'69':
  target: 六十九
  pronunciation: rokujūkyū
  audioText: ろくじゅうきゅう
'70':
  target: 七十
  pronunciation: nanajū
  audioText: ななじゅう
'71':
  target: 七十一
  pronunciation: nanajūichi
  audioText: ななじゅういち
'72':
  target: 七十二
  pronunciation: nanajūni
  audioText: ななじゅうに
'73':
  target: 七十三
  pronunciation: nanajūsan
  audioText: ななじゅうさん
'74':
  target: 七十四
  pronunciation: nanajūyon
  audioText: ななじゅうよん
'75':
  target: 七十五
  pronunciation: nanajūgo
  audioText: ななじゅうご
'76':
  target: 七十六
  pronunciation: nanajūroku
  audioText: ななじゅうろく
'77':
  target: 七十七
  pronunciation: nanajūnana
  audioText: ななじゅうなな
'78':
  target: 七十八
  pronunciation: nanajūhachi
  audioText: ナナジュウハチ
'79':
  target: 七十九
  pronunciation: nanajūkyū
  audioText: ななじゅうきゅう
'80':
  target: 八十
  pronunciation: hachijū
  audioText: ハチジュウ
'81':
  target: 八十一
  pronunciation: hachijūichi
  audioText: ハチジュウイチ
'82':
  target: 八十二
  pronunciation: hachijūni
  audioText: ハチジュウニ
'83':
  target: 八十三
  pronunciation: hachijūsan
  audioText: ハチジュウサン
'84':
  target: 八十四
  pronunciation: hachijūyon
  audioText: ハチジュウヨン
'85':
  target: 八十五
  pronunciation: hachijūgo
  audioText: ハチジュウゴ
'86':
  target: 八十六
  pronunciation: hachijūroku
  audioText: ハチジュウロク
'87':
  target: 八十七
  pronunciation: hachijūnana
  audioText: ハチジュウナナ
'88':
  target: 八十八
  pronunciation: hachijūhachi
  audioText: ハチジュウハチ
'89':
  target: 八十九
  pronunciation: hachijūkyū
  audioText: ハチジュウキュウ
'90':
  target: 九十
  pronunciation: kyūjū
  audioText: きゅうじゅう
'91':
  target: 九十一
  pronunciation: kyūjūichi
  audioText: きゅうじゅういち
'92':
  target: 九十二
  pronunciation: kyūjūni
  audioText: きゅうじゅうに
'93':
  target: 九十三
  pronunciation: kyūjūsan
  audioText: きゅうじゅうさん
'94':
  target: 九十四
  pronunciation: kyūjūyon
  audioText: きゅうじゅうよん
'95':
  target: 九十五
  pronunciation: kyūjūgo
  audioText: きゅうじゅうご
'96':
  target: 九十六
  pronunciation: kyūjūroku
  audioText: きゅうじゅうろく
'97':
  target: 九十七
  pronunciation: kyūjūnana
  audioText: きゅうじゅうなな
'98':
  target: 九十八
  pronunciation: kyūjūhachi
  audioText: キュウジュウハチ
'99':
  target: 九十九
  pronunciation: kyūjūkyū
  audioText: きゅうじゅうきゅう
'100':
  target: 百
  pronunciation: hyaku
  audioText: ひゃく
'200':
  target: 二百
  pronunciation: nihyaku
  audioText: にひゃく
'300':
  target: 三百
  pronunciation: sanbyaku
  audioText: さんびゃく
'400':
  target: 四百
  pronunciation: yonhyaku
  audioText: よんひゃく
'500':
  target: 五百
  pronunciation: gohyaku
  audioText: ごひゃく
'600':
  target: 六百
  pronunciation: roppyaku
  audioText: ろっぴゃく
'700':
  target: 七百
  pronunciation: nanahyaku
  audioText: ななひゃく
'800':
  target: 八百
  pronunciation: happyaku
  audioText: ハッピャク
'900':
  target: 九百
  pronunciation: kyūhyaku
  audioText: きゅうひゃく
'1000':
  target: 千
  pronunciation: sen
  audioText: せん
'2000':
  target: 二千
  pronunciation: nisen
  audioText: にせん
'3000':
  target: 三千
  pronunciation: sanzen
  audioText: さんぜん
'4000':
  target: 四千
  pronunciation: yonsen
  audioText: よんせん
'5000':
  target: 五千
  pronunciation: gosen
  audioText: ごせん
'6000':
  target: 六千
  pronunciation: rokusen
  audioText: ろくせん
'7000':
  target: 七千
  pronunciation: nanasen
  audioText: ななせん
'8000':
  target: 八千
  pronunciation: hassen
  audioText: ハッセン
'9000':
  target: 九千
  pronunciation: kyūsen
  audioText: きゅうせん
'10000':
  target: 一万
  pronunciation: ichiman
  audioText: いちまん
'20000':
  target: 二万
  pronunciation: niman
  audioText: にまん
'50000':
  target: 五万
  pronunciation: goman
  audioText: ごまん
'100000':
  target: 十万
  pronunciation: jūman
  audioText: じゅうまん
'1000000':
  target: 百万
  pronunciation: hyakuman
  audioText: ひゃくまん
