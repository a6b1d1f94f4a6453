label: Room
picker: choice
default: room_204
typed:
  target: '{text}'
  english: '{text}'
items:
  room_204:
    label: '204'
    target: duzentos e quatro
    english: '204'
