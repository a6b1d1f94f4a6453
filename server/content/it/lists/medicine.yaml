label: Medicine
picker: choice
default: ibuprofen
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
  glucagon:
    label: Glucagon
    target: il glucagone
    english: glucagon
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: un autoiniettore di adrenalina
    english: an adrenaline auto-injector
  cough_syrup:
    label: Cough syrup
    target: uno sciroppo per la tosse
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: il paracetamolo per bambini
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: l’ibuprofene per bambini
    english: children’s ibuprofen
