label: To
picker: choice
default: london
typed:
  target: για {text}
  english: to {text}
items:
  london:
    label: London
    target: για Λονδίνο
    english: to London
  manchester:
    label: Manchester
    target: για Μάντσεστερ
    english: to Manchester
  edinburgh:
    label: Edinburgh
    target: για Εδιμβούργο
    english: to Edinburgh
  dublin:
    label: Dublin
    target: για Δουβλίνο
    english: to Dublin
  new_york:
    label: New York
    target: για Νέα Υόρκη
    english: to New York
  paris:
    label: Paris
    target: για Παρίσι
    english: to Paris
  rome:
    label: Rome
    target: για Ρώμη
    english: to Rome
  athens:
    label: Athens
    target: για Αθήνα
    english: to Athens
  thessaloniki:
    label: Thessaloniki
    target: για Θεσσαλονίκη
    english: to Thessaloniki
  heraklion:
    label: Heraklion
    target: για Ηράκλειο
    english: to Heraklion
  santorini:
    label: Santorini
    target: για Σαντορίνη
    english: to Santorini
  rhodes:
    label: Rhodes
    target: για Ρόδο
    english: to Rhodes
