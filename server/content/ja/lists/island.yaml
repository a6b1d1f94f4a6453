label: To
picker: choice
default: the_island
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  the_island:
    target: 島
    pronunciation: shima
    audioText: しま
    english: the island
  miyajima:
    target: 宮島
    pronunciation: miyajima
    audioText: みやじま
    english: Miyajima
  naoshima:
    target: 直島
    pronunciation: naoshima
    audioText: なおしま
    english: Naoshima
  shodoshima:
    target: 小豆島
    pronunciation: shōdoshima
    audioText: しょうどしま
    english: Shōdoshima
  sakurajima:
    target: 桜島
    pronunciation: sakurajima
    audioText: さくらじま
    english: Sakurajima
  yakushima:
    target: 屋久島
    pronunciation: yakushima
    audioText: やくしま
    english: Yakushima
  sado:
    target: 佐渡
    pronunciation: sado
    audioText: さど
    english: Sado
  zamami:
    target: 座間味
    pronunciation: zamami
    audioText: ざまみ
    english: Zamami
  tokashiki:
    target: 渡嘉敷
    pronunciation: tokashiki
    audioText: とかしき
    english: Tokashiki
  taketomi:
    target: 竹富島
    pronunciation: taketomijima
    audioText: たけとみじま
    english: Taketomi
  asakusa:
    target: 浅草
    pronunciation: asakusa
    audioText: あさくさ
    english: Asakusa
  odaiba:
    target: お台場
    pronunciation: odaiba
    audioText: おだいば
    english: Odaiba
