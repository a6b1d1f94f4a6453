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
    target: parasetamol
    english: paracetamol
  aspirin:
    label: Aspirin
    target: aspirin
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproksen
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
    label: NSAIDs
    target: nonsteroid antienflamatuvar ilaç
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
  opioids:
    label: Opioids
    target: opioid
    english: opioids
  antibiotics:
    label: Antibiotics
    target: antibiyotik
    english: antibiotics
  penicillin:
    label: Penicillin
    target: penisilin
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: amoksisilin
    english: amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: sefalosporin
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: sülfonamid
    english: sulfonamides
  antihistamines:
    label: Antihistamines
    target: antihistaminik
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: setirizin
    english: cetirizine
  loratadine:
    label: Loratadine
    target: loratadin
    english: loratadine
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: adrenalin oto enjektörü
    english: an adrenaline auto-injector
  salbutamol:
    label: Salbutamol
    target: salbutamol
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: kortizonlu inhaler
    english: a steroid inhaler
  prednisolone:
    label: Prednisolone
    target: prednizolon
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: hidrokortizon
    english: hydrocortisone
  insulin:
    label: Insulin
    target: insülin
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
    target: kan sulandırıcı
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: varfarin
    english: warfarin
  apixaban:
    label: Apixaban
    target: apiksaban
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: rivaroksaban
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: klopidogrel
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: beta bloker
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: ACE inhibitörü
    audioText: a ce e inhibitörü
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: amlodipin
    english: amlodipine
  diuretics:
    label: Diuretics
    target: idrar söktürücü
    english: diuretics
  statins:
    label: Statins
    target: statin
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: nitrogliserin
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: levotiroksin
    english: levothyroxine
  omeprazole:
    label: Omeprazole
    target: omeprazol
    english: omeprazole
  antacids:
    label: Antacids
    target: antiasit
    english: antacids
  loperamide:
    label: Loperamide
    target: loperamid
    english: loperamide
  laxatives:
    label: Laxatives
    target: müshil
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: oral rehidrasyon tuzu
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: antidepresan
    english: antidepressants
  sertraline:
    label: Sertraline
    target: sertralin
    english: sertraline
  lithium:
    label: Lithium
    target: lityum
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: levetirasetam
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: lamotrijin
    english: lamotrigine
  valproate:
    label: Valproate
    target: valproat
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: metilfenidat
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: bağışıklık baskılayıcı ilaç
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: doğum kontrol hapı
    english: the contraceptive pill
  cough_syrup:
    label: Cough syrup
    target: öksürük şurubu
    english: cough syrup
  childrens_paracetamol:
    target: çocuklar için parasetamol
    english: children’s paracetamol
  childrens_ibuprofen:
    target: çocuklar için ibuprofen
    english: children’s ibuprofen
typed:
  target: '{text}'
  english: '{text}'
