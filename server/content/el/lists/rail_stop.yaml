label: Stop
picker: choice
default: airport
typed:
  target: στον σταθμό {text}
  english: '{text} station'
items:
  airport:
    label: Airport
    target: στο αεροδρόμιο
    english: the airport
  athens:
    label: Athens
    target: στην Αθήνα
    english: Athens
  piraeus:
    label: Piraeus
    target: στον Πειραιά
    english: Piraeus
  thessaloniki:
    label: Thessaloniki
    target: στη Θεσσαλονίκη
    english: Thessaloniki
  larissa:
    label: Larissa
    target: στη Λάρισα
    english: Larissa
  corinth:
    label: Corinth
    target: στην Κόρινθο
    english: Corinth
  kiato:
    label: Kiato
    target: στο Κιάτο
    english: Kiato
  thebes:
    label: Thebes
    target: στη Θήβα
    english: Thebes
  katerini:
    label: Katerini
    target: στην Κατερίνη
    english: Katerini
  litochoro:
    label: Litochoro
    target: στο Λιτόχωρο
    english: Litochoro
