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
    target: diclofenaco
    english: diclofenac
  metamizole:
    label: Metamizole
    target: metamizol
    english: metamizole
  nsaids:
    label: NSAIDs
    target: antiinflamatorios no esteroideos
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
  opioids:
    label: Opioids
    target: opioides
    english: opioids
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
  cephalosporins:
    label: Cephalosporins
    target: cefalosporinas
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: sulfamidas
    english: sulfonamides
  antihistamines:
    label: Antihistamines
    target: antihistamínicos
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: cetirizina
    english: cetirizine
  loratadine:
    label: Loratadine
    target: loratadina
    english: loratadine
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: autoinyectores de adrenalina
    english: adrenaline auto-injectors
  salbutamol:
    label: Salbutamol
    target: salbutamol
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: inhaladores de corticoides
    english: steroid inhalers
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
    target: glucagón
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: semaglutida
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: anticoagulantes
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: warfarina
    english: warfarin
  apixaban:
    label: Apixaban
    target: apixabán
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: rivaroxabán
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: clopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: betabloqueantes
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: inhibidores de la enzima convertidora de angiotensina
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: amlodipino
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
    target: suero oral
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: antidepresivos
    english: antidepressants
  sertraline:
    label: Sertraline
    target: sertralina
    english: sertraline
  lithium:
    label: Lithium
    target: litio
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
    target: inmunosupresores
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: píldoras anticonceptivas
    english: contraceptive pills
  cough_syrup:
    label: Cough syrup
    target: jarabe para la tos
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: paracetamol infantil
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: ibuprofeno infantil
    english: children’s ibuprofen
