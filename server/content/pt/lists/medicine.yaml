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
    target: ibuprofeno
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: paracetamol
    english: paracetamol
  aspirin:
    label: Aspirin
    target: aspirina
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproxeno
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
    target: anti-inflamatórios não esteroides
    english: NSAIDs
  codeine:
    label: Codeine
    target: codeína
    english: codeine
  morphine:
    label: Morphine
    target: morfina
    english: morphine
  tramadol:
    label: Tramadol
    target: tramadol
    english: tramadol
  antibiotics:
    label: Antibiotics
    target: antibióticos
    english: antibiotics
  penicillin:
    label: Penicillin
    target: penicilina
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: amoxicilina
    english: amoxicillin
  antihistamines:
    label: Antihistamines
    target: anti-histamínicos
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: cetirizina
    english: cetirizine
  loratadine:
    label: Loratadine
    target: loratadina
    english: loratadine
  salbutamol:
    label: Salbutamol
    target: salbutamol
    english: salbutamol
  prednisolone:
    label: Prednisolone
    target: prednisolona
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: hidrocortisona
    english: hydrocortisone
  insulin:
    label: Insulin
    target: insulina
    english: insulin
  metformin:
    label: Metformin
    target: metformina
    english: metformin
  glucagon:
    label: Glucagon
    target: glucagon
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: semaglutido
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: anticoagulantes
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: varfarina
    english: warfarin
  apixaban:
    label: Apixaban
    target: apixabano
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: rivaroxabano
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: clopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: betabloqueadores
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: inibidores da enzima de conversão da angiotensina
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: amlodipina
    english: amlodipine
  diuretics:
    label: Diuretics
    target: diuréticos
    english: diuretics
  statins:
    label: Statins
    target: estatinas
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: nitroglicerina
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: levotiroxina
    english: levothyroxine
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
    target: sais de reidratação oral
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: antidepressivos
    english: antidepressants
  sertraline:
    label: Sertraline
    target: sertralina
    english: sertraline
  lithium:
    label: Lithium
    target: lítio
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: levetiracetam
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: lamotrigina
    english: lamotrigine
  valproate:
    label: Valproate
    target: valproato
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: metilfenidato
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: imunossupressores
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: pílula contracetiva
    english: contraceptive pills
  adrenaline_auto_injector:
    label: Adrenaline auto-injectors
    target: canetas de adrenalina
    english: adrenaline auto-injectors
  steroid_inhaler:
    label: Steroid inhalers
    target: inaladores de corticoides
    english: steroid inhalers
  cough_syrup:
    label: Cough syrup
    target: xarope para a tosse
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: paracetamol para crianças
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: ibuprofeno para crianças
    english: children’s ibuprofen
