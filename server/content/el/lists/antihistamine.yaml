label: Medicine
picker: choice
default: cetirizine
typed:
  target: το φάρμακο {text}
  english: the medicine {text}
items:
  cetirizine:
    label: Cetirizine
    target: σετιριζίνη
    english: cetirizine
  loratadine:
    label: Loratadine
    target: λοραταδίνη
    english: loratadine
