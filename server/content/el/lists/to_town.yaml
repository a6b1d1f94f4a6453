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
  nafplio:
    label: Nafplio
    target: για Ναύπλιο
    english: to Nafplio
  delphi:
    label: Delphi
    target: για Δελφούς
    english: to Delphi
  meteora:
    label: Meteora
    target: για Μετέωρα
    english: to Meteora
  mycenae:
    label: Mycenae
    target: για Μυκήνες
    english: to Mycenae
  epidaurus:
    label: Epidaurus
    target: για Επίδαυρο
    english: to Epidaurus
  sounion:
    label: Sounion
    target: για Σούνιο
    english: to Sounion
  rafina:
    label: Rafina
    target: για Ραφήνα
    english: to Rafina
  sparta:
    label: Sparta
    target: για Σπάρτη
    english: to Sparta
  kalamata:
    label: Kalamata
    target: για Καλαμάτα
    english: to Kalamata
  monemvasia:
    label: Monemvasia
    target: για Μονεμβασιά
    english: to Monemvasia
  ioannina:
    label: Ioannina
    target: για Ιωάννινα
    english: to Ioannina
  igoumenitsa:
    label: Igoumenitsa
    target: για Ηγουμενίτσα
    english: to Igoumenitsa
  parga:
    label: Parga
    target: για Πάργα
    english: to Parga
  kavala:
    label: Kavala
    target: για Καβάλα
    english: to Kavala
  halkidiki:
    label: Halkidiki
    target: για Χαλκιδική
    english: to Halkidiki
  heraklion:
    label: Heraklion
    target: για Ηράκλειο
    english: to Heraklion
  chania:
    label: Chania
    target: για Χανιά
    english: to Chania
  rethymno:
    label: Rethymno
    target: για Ρέθυμνο
    english: to Rethymno
  agios_nikolaos:
    label: Agios Nikolaos
    target: για Άγιο Νικόλαο
    english: to Agios Nikolaos
  lindos:
    label: Lindos
    target: για Λίνδο
    english: to Lindos
  fira:
    label: Fira
    target: για Φηρά
    english: to Fira
  oia:
    label: Oia
    target: για Οία
    english: to Oia
