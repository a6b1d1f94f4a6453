label: How many
picker: stepper
default: '2'
items:
  '1':
    target: 一つ
    pronunciation: hitotsu
    english: one
  '2':
    target: 二つ
    pronunciation: futatsu
    english: two
  '3':
    target: 三つ
    pronunciation: mittsu
    english: three
  '4':
    target: 四つ
    pronunciation: yottsu
    english: four
  '5':
    target: 五つ
    pronunciation: itsutsu
    english: five
  '6':
    target: 六つ
    pronunciation: muttsu
    english: six
  '7':
    target: 七つ
    pronunciation: nanatsu
    english: seven
  '8':
    target: 八つ
    pronunciation: yattsu
    english: eight
  '9':
    target: 九つ
    pronunciation: kokonotsu
    english: nine
  '10':
    target: 十個
    pronunciation: jukko
    audioText: じゅっこ
    english: ten
  '11':
    target: 十一個
    pronunciation: jūikko
    audioText: じゅういっこ
    english: eleven
  '12':
    target: 十二個
    pronunciation: jūniko
    audioText: じゅうにこ
    english: twelve
