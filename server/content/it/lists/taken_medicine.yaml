label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
typed:
  target: '{text}'
  english: '{text}'
items:
  aspirin:
    label: Aspirin
    target: l’aspirina
    english: aspirin
  omeprazole:
    label: Omeprazole
    target: l’omeprazolo
    english: omeprazole
  salbutamol:
    label: Salbutamol
    target: il salbutamolo
    english: salbutamol
  antibiotics:
    label: Antibiotics
    target: gli antibiotici
    english: antibiotics
  antihistamines:
    label: Antihistamines
    target: gli antistaminici
    english: antihistamines
  ibuprofen:
    label: Ibuprofen
    target: l’ibuprofene
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: il paracetamolo
    english: paracetamol
  codeine:
    label: Codeine
    target: la codeina
    english: codeine
  tramadol:
    label: Tramadol
    target: il tramadolo
    english: tramadol
  naproxen:
    label: Naproxen
    target: il naprossene
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: il diclofenac
    english: diclofenac
  cetirizine:
    label: Cetirizine
    target: la cetirizina
    english: cetirizine
  loratadine:
    label: Loratadine
    target: la loratadina
    english: loratadine
  loperamide:
    label: Loperamide
    target: la loperamide
    english: loperamide
  antacids:
    label: Antacids
    target: degli antiacidi
    english: antacids
  laxatives:
    label: Laxatives
    target: dei lassativi
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: dei sali reidratanti orali
    english: oral rehydration salts
  amoxicillin:
    label: Amoxicillin
    target: l’amoxicillina
    english: amoxicillin
