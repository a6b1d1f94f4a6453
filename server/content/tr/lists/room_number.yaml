label: Room
picker: choice
default: room_12
typed:
  target: '{text}'
  english: '{text}'
items:
  room_12:
    label: '12'
    target: on iki
    english: '12'
