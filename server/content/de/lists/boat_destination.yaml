label: To
picker: choice
default: island
typed:
  target: nach {text}
  english: to {text}
items:
  island:
    label: Island
    target: zur Insel
    english: to the island
  other_side:
    label: Other side
    target: ans andere Ufer
    english: to the other side
  harbour:
    label: Harbour
    target: zum Hafen
    english: to the harbour
  old_town:
    label: Old town
    target: zur Altstadt
    english: to the old town
  palace:
    label: Palace
    target: zum Schloss
    english: to the palace
  station:
    label: Station
    target: zum Bahnhof
    english: to the station
