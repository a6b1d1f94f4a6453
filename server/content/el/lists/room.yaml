label: Room
picker: choice
default: sample
typed:
  target: στο δωμάτιο {text}
  english: room {text}
items:
  sample:
    label: '12'
    target: στο δωμάτιο δώδεκα
    english: room twelve
