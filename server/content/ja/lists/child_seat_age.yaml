label: Age
picker: stepper
default: '2'
items:
  '1':
    target: 一歳
    pronunciation: issai
    audioText: いっさい
    english: '1'
  '2':
    target: 二歳
    pronunciation: nisai
    audioText: にさい
    english: '2'
  '3':
    target: 三歳
    pronunciation: sansai
    audioText: さんさい
    english: '3'
  '4':
    target: 四歳
    pronunciation: yonsai
    audioText: よんさい
    english: '4'
  '5':
    target: 五歳
    pronunciation: gosai
    audioText: ごさい
    english: '5'
  '6':
    target: 六歳
    pronunciation: rokusai
    audioText: ろくさい
    english: '6'
  '7':
    target: 七歳
    pronunciation: nanasai
    audioText: ななさい
    english: '7'
  '8':
    target: 八歳
    pronunciation: hassai
    audioText: ハッサイ
    english: '8'
  '9':
    target: 九歳
    pronunciation: kyūsai
    audioText: きゅうさい
    english: '9'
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
