label: Name
picker: choice
default: alex
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  alex:
    target: アレックス
    pronunciation: arekkusu
    english: Alex
