label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: 一個
    pronunciation: ikko
    audioText: いっこ
    english: one bag
  '2':
    target: 二個
    pronunciation: niko
    audioText: にこ
    english: two bags
  '3':
    target: 三個
    pronunciation: sanko
    audioText: さんこ
    english: three bags
  '4':
    target: 四個
    pronunciation: yonko
    audioText: よんこ
    english: four bags
  '5':
    target: 五個
    pronunciation: goko
    audioText: ごこ
    english: five bags
  '6':
    target: 六個
    pronunciation: rokko
    audioText: ろっこ
    english: six bags
  '7':
    target: 七個
    pronunciation: nanako
    audioText: ななこ
    english: seven bags
  '8':
    target: 八個
    pronunciation: hakko
    audioText: ハッコ
    english: eight bags
  '9':
    target: 九個
    pronunciation: kyūko
    audioText: きゅうこ
    english: nine bags
  '10':
    target: 十個
    pronunciation: jukko
    audioText: じゅっこ
    english: ten bags
  '11':
    target: 十一個
    pronunciation: jūikko
    audioText: じゅういっこ
    english: eleven bags
  '12':
    target: 十二個
    pronunciation: jūniko
    audioText: じゅうにこ
    english: twelve bags
