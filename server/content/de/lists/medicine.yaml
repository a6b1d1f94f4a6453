label: Medicine
picker: choice
default: ibuprofen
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
  codeine:
    label: Codeine
    target: Codein
    english: codeine
  morphine:
    label: Morphine
    target: Morphin
    english: morphine
  tramadol:
    label: Tramadol
    target: Tramadol
    english: tramadol
  antibiotics:
    label: Antibiotics
    target: Antibiotika
    english: antibiotics
  penicillin:
    label: Penicillin
    target: Penizillin
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: Amoxicillin
    english: amoxicillin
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
  salbutamol:
    label: Salbutamol
    target: Salbutamol
    english: salbutamol
  prednisolone:
    label: Prednisolone
    target: Prednisolon
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: Hydrocortison
    english: hydrocortisone
  insulin:
    label: Insulin
    target: Insulin
    english: insulin
  metformin:
    label: Metformin
    target: Metformin
    english: metformin
  glucagon:
    label: Glucagon
    target: Glukagon
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: Semaglutid
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: Gerinnungshemmer
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: Warfarin
    english: warfarin
  apixaban:
    label: Apixaban
    target: Apixaban
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: Rivaroxaban
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: Clopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: Betablocker
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: ACE-Hemmer
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: Amlodipin
    english: amlodipine
  diuretics:
    label: Diuretics
    target: Diuretika
    english: diuretics
  statins:
    label: Statins
    target: Statine
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: Nitroglyzerin
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: Levothyroxin
    english: levothyroxine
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
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: Elektrolytpulver
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: Antidepressiva
    english: antidepressants
  sertraline:
    label: Sertraline
    target: Sertralin
    english: sertraline
  lithium:
    label: Lithium
    target: Lithium
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: Levetiracetam
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: Lamotrigin
    english: lamotrigine
  valproate:
    label: Valproate
    target: Valproat
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: Methylphenidat
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: Immunsuppressiva
    english: immunosuppressants
  steroid_inhaler:
    label: Steroid inhaler
    target: ein Kortisonspray zum Inhalieren
    english: a steroid inhaler
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: einen Adrenalin-Autoinjektor
    english: an adrenaline auto-injector
  contraceptive_pill:
    label: The contraceptive pill
    target: die Antibabypille
    english: the contraceptive pill
  cough_syrup:
    label: Cough syrup
    target: Hustensaft
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: Paracetamol für Kinder
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: Ibuprofen für Kinder
    english: children’s ibuprofen
