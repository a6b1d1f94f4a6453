label: Medicine
picker: choice
default: metformin
wordCategories: [medicine]
typed:
  target: '{text}'
  english: '{text}'
items:
  insulin:
    label: Insulin
    target: l’insulina
    english: insulin
  metformin:
    label: Metformin
    target: la metformina
    english: metformin
  semaglutide:
    label: Semaglutide
    target: la semaglutide
    english: semaglutide
  warfarin:
    label: Warfarin
    target: il warfarin
    english: warfarin
  apixaban:
    label: Apixaban
    target: l’apixaban
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: il rivaroxaban
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: il clopidogrel
    english: clopidogrel
  anticoagulants:
    label: Anticoagulants
    target: gli anticoagulanti
    english: anticoagulants
  aspirin:
    label: Aspirin
    target: l’aspirina
    english: aspirin
  beta_blockers:
    label: Beta blockers
    target: i betabloccanti
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: gli ACE-inibitori
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: l’amlodipina
    english: amlodipine
  diuretics:
    label: Diuretics
    target: i diuretici
    english: diuretics
  statins:
    label: Statins
    target: le statine
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: la nitroglicerina
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: la levotiroxina
    english: levothyroxine
  omeprazole:
    label: Omeprazole
    target: l’omeprazolo
    english: omeprazole
  salbutamol:
    label: Salbutamol
    target: il salbutamolo
    english: salbutamol
  steroid_inhaler:
    label: Inhaled steroids
    target: il cortisonico per inalazione
    english: inhaled steroids
  prednisolone:
    label: Prednisolone
    target: il prednisolone
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: l’idrocortisone
    english: hydrocortisone
  antidepressants:
    label: Antidepressants
    target: gli antidepressivi
    english: antidepressants
  sertraline:
    label: Sertraline
    target: la sertralina
    english: sertraline
  lithium:
    label: Lithium
    target: il litio
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: il levetiracetam
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: la lamotrigina
    english: lamotrigine
  valproate:
    label: Valproate
    target: il valproato
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: il metilfenidato
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: gli immunosoppressori
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: la pillola anticoncezionale
    english: the contraceptive pill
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
