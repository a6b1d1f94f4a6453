label: Destination
picker: choice
default: island
typed:
  target: '{text}'
  english: '{text}'
items:
  island:
    label: Island
    target: het eiland
    english: the island
  other_side:
    label: Other side
    target: de overkant
    english: the other side
  centre:
    label: Centre
    target: het centrum
    english: the centre
  station:
    label: Station
    target: het station
    english: the station
  texel:
    label: Texel
    target: Texel
    english: Texel
  terschelling:
    label: Terschelling
    target: Terschelling
    english: Terschelling
  ameland:
    label: Ameland
    target: Ameland
    english: Ameland
  schiermonnikoog:
    label: Schiermonnikoog
    target: Schiermonnikoog
    english: Schiermonnikoog
  kinderdijk:
    label: Kinderdijk
    target: Kinderdijk
    english: Kinderdijk
  dordrecht:
    label: Dordrecht
    target: Dordrecht
    english: Dordrecht
  marken:
    label: Marken
    target: Marken
    english: Marken
  volendam:
    label: Volendam
    target: Volendam
    english: Volendam
