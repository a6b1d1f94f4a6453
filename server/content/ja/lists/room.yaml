label: Room
picker: choice
default: room_201
typed:
  target: '{text}号室'
  pronunciation: '{text} gōshitsu'
  english: room {text}
items:
  room_201:
    target: 二百一号室
    pronunciation: nihyakuichigōshitsu
    audioText: にひゃくいちごうしつ
    english: room 201
