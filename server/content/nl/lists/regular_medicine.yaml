label: Medicine
picker: choice
default: insulin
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
  metamizole:
    label: Metamizole
    target: metamizol
    english: metamizole
  nsaids:
    label: NSAIDs
    target: NSAID’s
    english: NSAIDs
  codeine:
    label: Codeine
    target: codeïne
    english: codeine
  morphine:
    label: Morphine
    target: morfine
    english: morphine
  tramadol:
    label: Tramadol
    target: tramadol
    english: tramadol
  opioids:
    label: Opioids
    target: opioïden
    english: opioids
  antibiotics:
    label: Antibiotics
    target: antibiotica
    english: antibiotics
  penicillin:
    label: Penicillin
    target: penicilline
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: amoxicilline
    english: amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: cefalosporinen
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: sulfonamiden
    english: sulfonamides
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
  salbutamol:
    label: Salbutamol
    target: salbutamol
    english: salbutamol
  prednisolone:
    label: Prednisolone
    target: prednisolon
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: hydrocortison
    english: hydrocortisone
  insulin:
    label: Insulin
    target: insuline
    english: insulin
  metformin:
    label: Metformin
    target: metformine
    english: metformin
  semaglutide:
    label: Semaglutide
    target: semaglutide
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: bloedverdunners
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: warfarine
    english: warfarin
  apixaban:
    label: Apixaban
    target: apixaban
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: rivaroxaban
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: clopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: bètablokkers
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: ACE-remmers
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: amlodipine
    english: amlodipine
  diuretics:
    label: Diuretics
    target: plastabletten
    english: diuretics
  statins:
    label: Statins
    target: statines
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: nitroglycerine
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: levothyroxine
    english: levothyroxine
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
  antidepressants:
    label: Antidepressants
    target: antidepressiva
    english: antidepressants
  sertraline:
    label: Sertraline
    target: sertraline
    english: sertraline
  lithium:
    label: Lithium
    target: lithium
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: levetiracetam
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: lamotrigine
    english: lamotrigine
  valproate:
    label: Valproate
    target: valproïnezuur
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: methylfenidaat
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: immunosuppressiva
    english: immunosuppressants
  cough_syrup:
    label: Cough syrup
    target: hoestsiroop
    english: cough syrup
