label: To
picker: choice
default: santorini
typed:
  target: για {text}
  english: to {text}
items:
  piraeus:
    label: Piraeus
    target: για Πειραιά
    english: to Piraeus
  rafina:
    label: Rafina
    target: για Ραφήνα
    english: to Rafina
  aegina:
    label: Aegina
    target: για Αίγινα
    english: to Aegina
  hydra:
    label: Hydra
    target: για Ύδρα
    english: to Hydra
  poros:
    label: Poros
    target: για Πόρο
    english: to Poros
  spetses:
    label: Spetses
    target: για Σπέτσες
    english: to Spetses
  santorini:
    label: Santorini
    target: για Σαντορίνη
    english: to Santorini
  mykonos:
    label: Mykonos
    target: για Μύκονο
    english: to Mykonos
  delos:
    label: Delos
    target: για Δήλο
    english: to Delos
  naxos:
    label: Naxos
    target: για Νάξο
    english: to Naxos
  paros:
    label: Paros
    target: για Πάρο
    english: to Paros
  milos:
    label: Milos
    target: για Μήλο
    english: to Milos
  ios:
    label: Ios
    target: για Ίο
    english: to Ios
  syros:
    label: Syros
    target: για Σύρο
    english: to Syros
  tinos:
    label: Tinos
    target: για Τήνο
    english: to Tinos
  andros:
    label: Andros
    target: για Άνδρο
    english: to Andros
  sifnos:
    label: Sifnos
    target: για Σίφνο
    english: to Sifnos
  amorgos:
    label: Amorgos
    target: για Αμοργό
    english: to Amorgos
  heraklion:
    label: Heraklion
    target: για Ηράκλειο
    english: to Heraklion
  chania:
    label: Chania
    target: για Χανιά
    english: to Chania
  rhodes:
    label: Rhodes
    target: για Ρόδο
    english: to Rhodes
  kos:
    label: Kos
    target: για Κω
    english: to Kos
  symi:
    label: Symi
    target: για Σύμη
    english: to Symi
  patmos:
    label: Patmos
    target: για Πάτμο
    english: to Patmos
  kalymnos:
    label: Kalymnos
    target: για Κάλυμνο
    english: to Kalymnos
  samos:
    label: Samos
    target: για Σάμο
    english: to Samos
  chios:
    label: Chios
    target: για Χίο
    english: to Chios
  mytilene:
    label: Mytilene
    target: για Μυτιλήνη
    english: to Mytilene
  skiathos:
    label: Skiathos
    target: για Σκιάθο
    english: to Skiathos
  skopelos:
    label: Skopelos
    target: για Σκόπελο
    english: to Skopelos
  thassos:
    label: Thassos
    target: για Θάσο
    english: to Thassos
  corfu:
    label: Corfu
    target: για Κέρκυρα
    english: to Corfu
  paxos:
    label: Paxos
    target: για Παξούς
    english: to Paxos
  igoumenitsa:
    label: Igoumenitsa
    target: για Ηγουμενίτσα
    english: to Igoumenitsa
  kefalonia:
    label: Kefalonia
    target: για Κεφαλονιά
    english: to Kefalonia
  zakynthos:
    label: Zakynthos
    target: για Ζάκυνθο
    english: to Zakynthos
