label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: 一個
    pronunciation: ikko
    audioText: いっこ
    english: one roll
  '2':
    target: 二個
    pronunciation: niko
    audioText: にこ
    english: two rolls
  '3':
    target: 三個
    pronunciation: sanko
    audioText: さんこ
    english: three rolls
  '4':
    target: 四個
    pronunciation: yonko
    audioText: よんこ
    english: four rolls
  '5':
    target: 五個
    pronunciation: goko
    audioText: ごこ
    english: five rolls
  '6':
    target: 六個
    pronunciation: rokko
    audioText: ろっこ
    english: six rolls
  '7':
    target: 七個
    pronunciation: nanako
    audioText: ななこ
    english: seven rolls
  '8':
    target: 八個
    pronunciation: hakko
    audioText: ハッコ
    english: eight rolls
  '9':
    target: 九個
    pronunciation: kyūko
    audioText: きゅうこ
    english: nine rolls
  '10':
    target: 十個
    pronunciation: jukko
    audioText: じゅっこ
    english: ten rolls
  '11':
    target: 十一個
    pronunciation: jūikko
    audioText: じゅういっこ
    english: eleven rolls
  '12':
    target: 十二個
    pronunciation: jūniko
    audioText: じゅうにこ
    english: twelve rolls
