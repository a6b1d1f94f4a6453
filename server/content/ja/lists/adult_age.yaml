label: Age
picker: stepper
default: '30'
items:
  '20':
    target: 二十歳
    pronunciation: hatachi
    audioText: ハタチ
    english: '20'
  '25':
    target: 二十五歳
    pronunciation: nijūgosai
    audioText: にじゅうごさい
    english: '25'
  '30':
    target: 三十歳
    pronunciation: sanjussai
    audioText: さんじゅっさい
    english: '30'
  '35':
    target: 三十五歳
    pronunciation: sanjūgosai
    audioText: さんじゅうごさい
    english: '35'
  '40':
    target: 四十歳
    pronunciation: yonjussai
    audioText: よんじゅっさい
    english: '40'
  '45':
    target: 四十五歳
    pronunciation: yonjūgosai
    audioText: よんじゅうごさい
    english: '45'
  '50':
    target: 五十歳
    pronunciation: gojussai
    audioText: ごじゅっさい
    english: '50'
  '60':
    target: 六十歳
    pronunciation: rokujussai
    audioText: ろくじゅっさい
    english: '60'
  '70':
    target: 七十歳
    pronunciation: nanajussai
    audioText: ななじゅっさい
    english: '70'
