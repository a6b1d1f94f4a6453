label: Medicine
picker: choice
default: paracetamol
typed:
  target: '{text}'
  english: '{text}'
items:
  paracetamol:
    label: Paracetamol
    target: paracetamol
    english: paracetamol
  ibuprofen:
    label: Ibuprofen
    target: ibuprofeno
    english: ibuprofen
  aspirin:
    label: Aspirin
    target: aspirina
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproxeno
    english: naproxen
  metamizole:
    label: Metamizole
    target: metamizol
    english: metamizole
  codeine:
    label: Codeine
    target: codeína
    english: codeine
  antibiotics:
    label: Antibiotics
    target: antibióticos
    english: antibiotics
  antihistamines:
    label: Antihistamines
    target: antihistamínicos
    english: antihistamines
  omeprazole:
    label: Omeprazole
    target: omeprazol
    english: omeprazole
  antacids:
    label: Antacids
    target: antiácidos
    english: antacids
  loperamide:
    label: Loperamide
    target: loperamida
    english: loperamide
  laxatives:
    label: Laxatives
    target: laxantes
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: suero oral
    english: oral rehydration salts
  cough_syrup:
    label: Cough syrup
    target: jarabe para la tos
    english: cough syrup
