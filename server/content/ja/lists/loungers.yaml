label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: 一台
    pronunciation: ichidai
    audioText: いちだい
    english: one sun lounger
  '2':
    target: 二台
    pronunciation: nidai
    audioText: にだい
    english: two sun loungers
  '3':
    target: 三台
    pronunciation: sandai
    audioText: さんだい
    english: three sun loungers
  '4':
    target: 四台
    pronunciation: yondai
    audioText: よんだい
    english: four sun loungers
  '5':
    target: 五台
    pronunciation: godai
    audioText: ごだい
    english: five sun loungers
  '6':
    target: 六台
    pronunciation: rokudai
    audioText: ろくだい
    english: six sun loungers
  '7':
    target: 七台
    pronunciation: nanadai
    audioText: ななだい
    english: seven sun loungers
  '8':
    target: 八台
    pronunciation: hachidai
    audioText: ハチダイ
    english: eight sun loungers
  '9':
    target: 九台
    pronunciation: kyūdai
    audioText: きゅうだい
    english: nine sun loungers
  '10':
    target: 十台
    pronunciation: jūdai
    audioText: じゅうだい
    english: ten sun loungers
  '11':
    target: 十一台
    pronunciation: jūichidai
    audioText: じゅういちだい
    english: eleven sun loungers
  '12':
    target: 十二台
    pronunciation: jūnidai
    audioText: じゅうにだい
    english: twelve sun loungers
