label: How long
picker: choice
default: three_days
items:
  one_day:
    target: 一日
    pronunciation: ichinichi
    audioText: いちにち
    english: one day
  two_days:
    target: 二日間
    pronunciation: futsukakan
    audioText: ふつかかん
    english: two days
  three_days:
    target: 三日間
    pronunciation: mikkakan
    audioText: みっかかん
    english: three days
  four_days:
    target: 四日間
    pronunciation: yokkakan
    audioText: よっかかん
    english: four days
  five_days:
    target: 五日間
    pronunciation: itsukakan
    audioText: いつかかん
    english: five days
  six_days:
    target: 六日間
    pronunciation: muikakan
    audioText: むいかかん
    english: six days
  one_week:
    target: 一週間
    pronunciation: isshūkan
    audioText: いっしゅうかん
    english: one week
  ten_days:
    target: 十日間
    pronunciation: tōkakan
    audioText: とおかかん
    english: ten days
  two_weeks:
    target: 二週間
    pronunciation: nishūkan
    audioText: にしゅうかん
    english: two weeks
  three_weeks:
    target: 三週間
    pronunciation: sanshūkan
    audioText: さんしゅうかん
    english: three weeks
  one_month:
    target: 一か月
    pronunciation: ikkagetsu
    audioText: いっかげつ
    english: one month
  two_months:
    target: 二か月
    pronunciation: nikagetsu
    audioText: にかげつ
    english: two months
  three_months:
    target: 三か月
    pronunciation: sankagetsu
    audioText: さんかげつ
    english: three months
