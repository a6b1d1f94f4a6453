label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: 五分
    pronunciation: gofun
    audioText: ごふん
    english: 5 minutes
  '10':
    target: 十分
    pronunciation: juppun
    audioText: じゅっぷん
    english: 10 minutes
  '15':
    target: 十五分
    pronunciation: jūgofun
    audioText: じゅうごふん
    english: 15 minutes
  '20':
    target: 二十分
    pronunciation: nijuppun
    audioText: にじゅっぷん
    english: 20 minutes
  '25':
    target: 二十五分
    pronunciation: nijūgofun
    audioText: にじゅうごふん
    english: 25 minutes
  '30':
    target: 三十分
    pronunciation: sanjuppun
    audioText: さんじゅっぷん
    english: 30 minutes
  '40':
    target: 四十分
    pronunciation: yonjuppun
    audioText: よんじゅっぷん
    english: 40 minutes
  '45':
    target: 四十五分
    pronunciation: yonjūgofun
    audioText: よんじゅうごふん
    english: 45 minutes
  '50':
    target: 五十分
    pronunciation: gojuppun
    audioText: ごじゅっぷん
    english: 50 minutes
  '60':
    target: 一時間
    pronunciation: ichijikan
    audioText: いちじかん
    english: an hour
  '90':
    target: 一時間半
    pronunciation: ichijikanhan
    audioText: イチジカンハン
    english: an hour and a half
