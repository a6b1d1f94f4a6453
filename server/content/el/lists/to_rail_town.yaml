label: To
picker: choice
default: athens
typed:
  target: για {text}
  english: to {text}
items:
  athens:
    label: Athens
    target: για Αθήνα
    english: to Athens
  thessaloniki:
    label: Thessaloniki
    target: για Θεσσαλονίκη
    english: to Thessaloniki
  piraeus:
    label: Piraeus
    target: για Πειραιά
    english: to Piraeus
  larissa:
    label: Larissa
    target: για Λάρισα
    english: to Larissa
  corinth:
    label: Corinth
    target: για Κόρινθο
    english: to Corinth
  kiato:
    label: Kiato
    target: για Κιάτο
    english: to Kiato
  patras:
    label: Patras
    target: για Πάτρα
    english: to Patras
  chalkida:
    label: Chalkida
    target: για Χαλκίδα
    english: to Chalkida
  thebes:
    label: Thebes
    target: για Θήβα
    english: to Thebes
  livadeia:
    label: Livadeia
    target: για Λιβαδειά
    english: to Livadeia
  katerini:
    label: Katerini
    target: για Κατερίνη
    english: to Katerini
  litochoro:
    label: Litochoro
    target: για Λιτόχωρο
    english: to Litochoro
  kalambaka:
    label: Kalambaka
    target: για Καλαμπάκα
    english: to Kalambaka
  volos:
    label: Volos
    target: για Βόλο
    english: to Volos
  diakopto:
    label: Diakopto
    target: για Διακοπτό
    english: to Diakopto
  kalavryta:
    label: Kalavryta
    target: για Καλάβρυτα
    english: to Kalavryta
  olympia:
    label: Olympia
    target: για Ολυμπία
    english: to Olympia
  edessa:
    label: Edessa
    target: για Έδεσσα
    english: to Edessa
  florina:
    label: Florina
    target: για Φλώρινα
    english: to Florina
  serres:
    label: Serres
    target: για Σέρρες
    english: to Serres
