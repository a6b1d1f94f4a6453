label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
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
    target: aspirin
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproxen
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: diklofenak
    english: diclofenac
  metamizole:
    label: Metamizole
    target: metamizol
    english: metamizole
  nsaids:
    target: nesteroidní antirevmatika
    english: NSAIDs
  codeine:
    label: Codeine
    target: kodein
    english: codeine
  morphine:
    label: Morphine
    target: morfin
    english: morphine
  tramadol:
    label: Tramadol
    target: tramadol
    english: tramadol
  antibiotics:
    label: Antibiotics
    target: antibiotika
    english: antibiotics
  penicillin:
    label: Penicillin
    target: penicilin
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: amoxicilin
    english: amoxicillin
  antihistamines:
    label: Antihistamines
    target: antihistaminika
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: cetirizin
    english: cetirizine
  loratadine:
    label: Loratadine
    target: loratadin
    english: loratadine
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: adrenalinové pero
    english: an adrenaline auto-injector
  salbutamol:
    label: Salbutamol
    target: salbutamol
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: inhalační kortikoidy
    english: inhaled steroids
  prednisolone:
    label: Prednisolone
    target: prednisolon
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: hydrokortison
    english: hydrocortisone
  insulin:
    label: Insulin
    target: inzulin
    english: insulin
  metformin:
    label: Metformin
    target: metformin
    english: metformin
  glucagon:
    label: Glucagon
    target: glukagon
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: semaglutid
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: léky na ředění krve
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: warfarin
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
    target: klopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: betablokátory
    english: beta blockers
  ace_inhibitors:
    target: inhibitory ACE
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: amlodipin
    english: amlodipine
  diuretics:
    label: Diuretics
    target: diuretika
    english: diuretics
  statins:
    label: Statins
    target: statiny
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: nitroglycerin
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: levothyroxin
    english: levothyroxine
  omeprazole:
    label: Omeprazole
    target: omeprazol
    english: omeprazole
  antacids:
    label: Antacids
    target: antacida
    english: antacids
  loperamide:
    label: Loperamide
    target: loperamid
    english: loperamide
  laxatives:
    label: Laxatives
    target: projímadla
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: rehydratační roztok
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: antidepresiva
    english: antidepressants
  sertraline:
    label: Sertraline
    target: sertralin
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
    target: lamotrigin
    english: lamotrigine
  valproate:
    label: Valproate
    target: valproát
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: methylfenidát
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: imunosupresiva
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: antikoncepční pilulky
    english: the contraceptive pill
  cough_syrup:
    label: Cough syrup
    target: sirup proti kašli
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: paracetamol pro děti
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: ibuprofen pro děti
    english: children’s ibuprofen
