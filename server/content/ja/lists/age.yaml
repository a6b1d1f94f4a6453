label: Age
picker: stepper
default: '30'
items:
  '10':
    target: 十歳
    pronunciation: jussai
    audioText: じゅっさい
    english: '10'
  '11':
    target: 十一歳
    pronunciation: jūissai
    audioText: じゅういっさい
    english: '11'
  '12':
    target: 十二歳
    pronunciation: jūnisai
    audioText: じゅうにさい
    english: '12'
  '13':
    target: 十三歳
    pronunciation: jūsansai
    audioText: じゅうさんさい
    english: '13'
  '14':
    target: 十四歳
    pronunciation: jūyonsai
    audioText: じゅうよんさい
    english: '14'
  '15':
    target: 十五歳
    pronunciation: jūgosai
    audioText: じゅうごさい
    english: '15'
  '16':
    target: 十六歳
    pronunciation: jūrokusai
    audioText: じゅうろくさい
    english: '16'
  '17':
    target: 十七歳
    pronunciation: jūnanasai
    audioText: じゅうななさい
    english: '17'
  '18':
    target: 十八歳
    pronunciation: jūhassai
    audioText: ジュウハッサイ
    english: '18'
  '19':
    target: 十九歳
    pronunciation: jūkyūsai
    audioText: じゅうきゅうさい
    english: '19'
  '20':
    target: 二十歳
    pronunciation: hatachi
    audioText: ハタチ
    english: '20'
  '21':
    target: 二十一歳
    pronunciation: nijūissai
    audioText: にじゅういっさい
    english: '21'
  '22':
    target: 二十二歳
    pronunciation: nijūnisai
    audioText: にじゅうにさい
    english: '22'
  '23':
    target: 二十三歳
    pronunciation: nijūsansai
    audioText: にじゅうさんさい
    english: '23'
  '24':
    target: 二十四歳
    pronunciation: nijūyonsai
    audioText: にじゅうよんさい
    english: '24'
  '25':
    target: 二十五歳
    pronunciation: nijūgosai
    audioText: にじゅうごさい
    english: '25'
  '26':
    target: 二十六歳
    pronunciation: nijūrokusai
    audioText: にじゅうろくさい
    english: '26'
  '27':
    target: 二十七歳
    pronunciation: nijūnanasai
    audioText: にじゅうななさい
    english: '27'
  '28':
    target: 二十八歳
    pronunciation: nijūhassai
    audioText: ニジュウハッサイ
    english: '28'
  '29':
    target: 二十九歳
    pronunciation: nijūkyūsai
    audioText: にじゅうきゅうさい
    english: '29'
  '30':
    target: 三十歳
    pronunciation: sanjussai
    audioText: さんじゅっさい
    english: '30'
  '31':
    target: 三十一歳
    pronunciation: sanjūissai
    audioText: さんじゅういっさい
    english: '31'
  '32':
    target: 三十二歳
    pronunciation: sanjūnisai
    audioText: さんじゅうにさい
    english: '32'
  '33':
    target: 三十三歳
    pronunciation: sanjūsansai
    audioText: さんじゅうさんさい
    english: '33'
  '34':
    target: 三十四歳
    pronunciation: sanjūyonsai
    audioText: さんじゅうよんさい
    english: '34'
  '35':
    target: 三十五歳
    pronunciation: sanjūgosai
    audioText: さんじゅうごさい
    english: '35'
  '36':
    target: 三十六歳
    pronunciation: sanjūrokusai
    audioText: さんじゅうろくさい
    english: '36'
  '37':
    target: 三十七歳
    pronunciation: sanjūnanasai
    audioText: さんじゅうななさい
    english: '37'
  '38':
    target: 三十八歳
    pronunciation: sanjūhassai
    audioText: サンジュウハッサイ
    english: '38'
  '39':
    target: 三十九歳
    pronunciation: sanjūkyūsai
    audioText: さんじゅうきゅうさい
    english: '39'
  '40':
    target: 四十歳
    pronunciation: yonjussai
    audioText: よんじゅっさい
    english: '40'
  '41':
    target: 四十一歳
    pronunciation: yonjūissai
    audioText: よんじゅういっさい
    english: '41'
  '42':
    target: 四十二歳
    pronunciation: yonjūnisai
    audioText: よんじゅうにさい
    english: '42'
  '43':
    target: 四十三歳
    pronunciation: yonjūsansai
    audioText: よんじゅうさんさい
    english: '43'
  '44':
    target: 四十四歳
    pronunciation: yonjūyonsai
    audioText: よんじゅうよんさい
    english: '44'
  '45':
    target: 四十五歳
    pronunciation: yonjūgosai
    audioText: よんじゅうごさい
    english: '45'
  '46':
    target: 四十六歳
    pronunciation: yonjūrokusai
    audioText: よんじゅうろくさい
    english: '46'
  '47':
    target: 四十七歳
    pronunciation: yonjūnanasai
    audioText: よんじゅうななさい
    english: '47'
  '48':
    target: 四十八歳
    pronunciation: yonjūhassai
    audioText: ヨンジュウハッサイ
    english: '48'
  '49':
    target: 四十九歳
    pronunciation: yonjūkyūsai
    audioText: よんじゅうきゅうさい
    english: '49'
  '50':
    target: 五十歳
    pronunciation: gojussai
    audioText: ごじゅっさい
    english: '50'
  '51':
    target: 五十一歳
    pronunciation: gojūissai
    audioText: ごじゅういっさい
    english: '51'
  '52':
    target: 五十二歳
    pronunciation: gojūnisai
    audioText: ごじゅうにさい
    english: '52'
  '53':
    target: 五十三歳
    pronunciation: gojūsansai
    audioText: ごじゅうさんさい
    english: '53'
  '54':
    target: 五十四歳
    pronunciation: gojūyonsai
    audioText: ごじゅうよんさい
    english: '54'
  '55':
    target: 五十五歳
    pronunciation: gojūgosai
    audioText: ごじゅうごさい
    english: '55'
  '56':
    target: 五十六歳
    pronunciation: gojūrokusai
    audioText: ごじゅうろくさい
    english: '56'
  '57':
    target: 五十七歳
    pronunciation: gojūnanasai
    audioText: ごじゅうななさい
    english: '57'
  '58':
    target: 五十八歳
    pronunciation: gojūhassai
    audioText: ゴジュウハッサイ
    english: '58'
  '59':
    target: 五十九歳
    pronunciation: gojūkyūsai
    audioText: ごじゅうきゅうさい
    english: '59'
  '60':
    target: 六十歳
    pronunciation: rokujussai
    audioText: ろくじゅっさい
    english: '60'
  '61':
    target: 六十一歳
    pronunciation: rokujūissai
    audioText: ろくじゅういっさい
    english: '61'
  '62':
    target: 六十二歳
    pronunciation: rokujūnisai
    audioText: ろくじゅうにさい
    english: '62'
  '63':
    target: 六十三歳
    pronunciation: rokujūsansai
    audioText: ろくじゅうさんさい
    english: '63'
  '64':
    target: 六十四歳
    pronunciation: rokujūyonsai
    audioText: ろくじゅうよんさい
    english: '64'
  '65':
    target: 六十五歳
    pronunciation: rokujūgosai
    audioText: ろくじゅうごさい
    english: '65'
  '66':
    target: 六十六歳
    pronunciation: rokujūrokusai
    audioText: ろくじゅうろくさい
    english: '66'
  '67':
    target: 六十七歳
    pronunciation: rokujūnanasai
    audioText: ろくじゅうななさい
    english: '67'
  '68':
    target: 六十八歳
    pronunciation: rokujūhassai
    audioText: ロクジュウハッサイ
    english: '68'
  '69':
    target: 六十九歳
    pronunciation: rokujūkyūsai
    audioText: ろくじゅうきゅうさい
    english: '69'
  '70':
    target: 七十歳
    pronunciation: nanajussai
    audioText: ななじゅっさい
    english: '70'
  '71':
    target: 七十一歳
    pronunciation: nanajūissai
    audioText: ななじゅういっさい
    english: '71'
  '72':
    target: 七十二歳
    pronunciation: nanajūnisai
    audioText: ななじゅうにさい
    english: '72'
  '73':
    target: 七十三歳
    pronunciation: nanajūsansai
    audioText: ななじゅうさんさい
    english: '73'
  '74':
    target: 七十四歳
    pronunciation: nanajūyonsai
    audioText: ななじゅうよんさい
    english: '74'
  '75':
    target: 七十五歳
    pronunciation: nanajūgosai
    audioText: ななじゅうごさい
    english: '75'
  '76':
    target: 七十六歳
    pronunciation: nanajūrokusai
    audioText: ななじゅうろくさい
    english: '76'
  '77':
    target: 七十七歳
    pronunciation: nanajūnanasai
    audioText: ななじゅうななさい
    english: '77'
  '78':
    target: 七十八歳
    pronunciation: nanajūhassai
    audioText: ナナジュウハッサイ
    english: '78'
  '79':
    target: 七十九歳
    pronunciation: nanajūkyūsai
    audioText: ななじゅうきゅうさい
    english: '79'
  '80':
    target: 八十歳
    pronunciation: hachijussai
    audioText: ハチジュッサイ
    english: '80'
  '81':
    target: 八十一歳
    pronunciation: hachijūissai
    audioText: ハチジュウイッサイ
    english: '81'
  '82':
    target: 八十二歳
    pronunciation: hachijūnisai
    audioText: ハチジュウニサイ
    english: '82'
  '83':
    target: 八十三歳
    pronunciation: hachijūsansai
    audioText: ハチジュウサンサイ
    english: '83'
  '84':
    target: 八十四歳
    pronunciation: hachijūyonsai
    audioText: ハチジュウヨンサイ
    english: '84'
  '85':
    target: 八十五歳
    pronunciation: hachijūgosai
    audioText: ハチジュウゴサイ
    english: '85'
  '86':
    target: 八十六歳
    pronunciation: hachijūrokusai
    audioText: ハチジュウロクサイ
    english: '86'
  '87':
    target: 八十七歳
    pronunciation: hachijūnanasai
    audioText: ハチジュウナナサイ
    english: '87'
  '88':
    target: 八十八歳
    pronunciation: hachijūhassai
    audioText: ハチジュウハッサイ
    english: '88'
  '89':
    target: 八十九歳
    pronunciation: hachijūkyūsai
    audioText: ハチジュウキュウサイ
    english: '89'
  '90':
    target: 九十歳
    pronunciation: kyūjussai
    audioText: きゅうじゅっさい
    english: '90'
  '91':
    target: 九十一歳
    pronunciation: kyūjūissai
    audioText: きゅうじゅういっさい
    english: '91'
  '92':
    target: 九十二歳
    pronunciation: kyūjūnisai
    audioText: きゅうじゅうにさい
    english: '92'
  '93':
    target: 九十三歳
    pronunciation: kyūjūsansai
    audioText: きゅうじゅうさんさい
    english: '93'
  '94':
    target: 九十四歳
    pronunciation: kyūjūyonsai
    audioText: きゅうじゅうよんさい
    english: '94'
  '95':
    target: 九十五歳
    pronunciation: kyūjūgosai
    audioText: きゅうじゅうごさい
    english: '95'
  '96':
    target: 九十六歳
    pronunciation: kyūjūrokusai
    audioText: きゅうじゅうろくさい
    english: '96'
  '97':
    target: 九十七歳
    pronunciation: kyūjūnanasai
    audioText: きゅうじゅうななさい
    english: '97'
  '98':
    target: 九十八歳
    pronunciation: kyūjūhassai
    audioText: キュウジュウハッサイ
    english: '98'
  '99':
    target: 九十九歳
    pronunciation: kyūjūkyūsai
    audioText: きゅうじゅうきゅうさい
    english: '99'
