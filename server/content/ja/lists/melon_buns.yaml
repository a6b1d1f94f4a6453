label: Buns
picker: stepper
default: '2'
items:
  '1':
    target: 一つ
    pronunciation: hitotsu
    english: one melon bun
  '2':
    target: 二つ
    pronunciation: futatsu
    english: two melon buns
  '3':
    target: 三つ
    pronunciation: mittsu
    english: three melon buns
  '4':
    target: 四つ
    pronunciation: yottsu
    english: four melon buns
  '5':
    target: 五つ
    pronunciation: itsutsu
    english: five melon buns
  '6':
    target: 六つ
    pronunciation: muttsu
    english: six melon buns
  '7':
    target: 七つ
    pronunciation: nanatsu
    english: seven melon buns
  '8':
    target: 八つ
    pronunciation: yattsu
    english: eight melon buns
  '9':
    target: 九つ
    pronunciation: kokonotsu
    english: nine melon buns
  '10':
    target: 十個
    pronunciation: jukko
    audioText: じゅっこ
    english: ten melon buns
  '11':
    target: 十一個
    pronunciation: jūikko
    audioText: じゅういっこ
    english: eleven melon buns
  '12':
    target: 十二個
    pronunciation: jūniko
    audioText: じゅうにこ
    english: twelve melon buns
