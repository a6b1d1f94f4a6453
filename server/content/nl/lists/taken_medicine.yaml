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
    target: ibuprofen
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: paracetamol
    english: paracetamol
  aspirin:
    label: Aspirin
    target: aspirine
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproxen
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: diclofenac
    english: diclofenac
  codeine:
    label: Codeine
    target: codeïne
    english: codeine
  tramadol:
    label: Tramadol
    target: tramadol
    english: tramadol
  antibiotics:
    label: Antibiotics
    target: antibiotica
    english: antibiotics
  antihistamines:
    label: Antihistamines
    target: antihistaminica
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: cetirizine
    english: cetirizine
  loratadine:
    label: Loratadine
    target: loratadine
    english: loratadine
  omeprazole:
    label: Omeprazole
    target: omeprazol
    english: omeprazole
  antacids:
    label: Antacids
    target: maagzuurbinders
    english: antacids
  loperamide:
    label: Loperamide
    target: loperamide
    english: loperamide
  laxatives:
    label: Laxatives
    target: laxeermiddelen
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: orale rehydratiezouten
    english: oral rehydration salts
  cough_syrup:
    label: Cough syrup
    target: hoestsiroop
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: paracetamol voor kinderen
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: ibuprofen voor kinderen
    english: children’s ibuprofen
