label: Medicine
picker: choice
default: paracetamol
wordCategories: [medicine]
typed:
  target: '{text}'
  english: '{text}'
items:
  ibuprofen:
    label: Ibuprofen
    target: Ibuprofen
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: Paracetamol
    english: paracetamol
  aspirin:
    label: Aspirin
    target: Aspirin
    english: aspirin
  naproxen:
    label: Naproxen
    target: Naproxen
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: Diclofenac
    english: diclofenac
  metamizole:
    label: Metamizole
    target: Metamizol
    english: metamizole
  antibiotics:
    label: Antibiotics
    target: Antibiotika
    english: antibiotics
  antihistamines:
    label: Antihistamines
    target: Antihistaminika
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: Cetirizin
    english: cetirizine
  loratadine:
    label: Loratadine
    target: Loratadin
    english: loratadine
  omeprazole:
    label: Omeprazole
    target: Omeprazol
    english: omeprazole
  antacids:
    label: Antacids
    target: Antazida
    english: antacids
  loperamide:
    label: Loperamide
    target: Loperamid
    english: loperamide
  laxatives:
    label: Laxatives
    target: Abführmittel
    english: laxatives
  cough_syrup:
    label: Cough syrup
    target: Hustensaft
    english: cough syrup
