label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: a {text}
  english: '{text}'
items:
  ibuprofen:
    target: ao ibuprofeno
    english: ibuprofen
  paracetamol:
    target: ao paracetamol
    english: paracetamol
  aspirin:
    target: à aspirina
    english: aspirin
  naproxen:
    target: ao naproxeno
    english: naproxen
  diclofenac:
    target: ao diclofenac
    english: diclofenac
  metamizole:
    target: ao metamizol
    english: metamizole
  nsaids:
    target: a anti-inflamatórios não esteroides
    english: NSAIDs
  codeine:
    target: à codeína
    english: codeine
  morphine:
    target: à morfina
    english: morphine
  tramadol:
    target: ao tramadol
    english: tramadol
  opioids:
    target: a opioides
    english: opioids
  antibiotics:
    target: a antibióticos
    english: antibiotics
  penicillin:
    target: à penicilina
    english: penicillin
  amoxicillin:
    target: à amoxicilina
    english: amoxicillin
  cephalosporins:
    target: a cefalosporinas
    english: cephalosporins
  sulfonamides:
    target: a sulfonamidas
    english: sulfonamides
  antihistamines:
    target: a anti-histamínicos
    english: antihistamines
  cetirizine:
    target: à cetirizina
    english: cetirizine
  loratadine:
    target: à loratadina
    english: loratadine
  salbutamol:
    target: ao salbutamol
    english: salbutamol
  steroid_inhaler:
    target: a corticoides inalados
    english: inhaled steroids
  prednisolone:
    target: à prednisolona
    english: prednisolone
  hydrocortisone:
    target: à hidrocortisona
    english: hydrocortisone
  insulin:
    target: à insulina
    english: insulin
  metformin:
    target: à metformina
    english: metformin
  glucagon:
    target: ao glucagon
    english: glucagon
  semaglutide:
    target: ao semaglutido
    english: semaglutide
  anticoagulants:
    target: a anticoagulantes
    english: anticoagulants
  warfarin:
    target: à varfarina
    english: warfarin
  apixaban:
    target: ao apixabano
    english: apixaban
  rivaroxaban:
    target: ao rivaroxabano
    english: rivaroxaban
  clopidogrel:
    target: ao clopidogrel
    english: clopidogrel
  beta_blockers:
    target: a betabloqueadores
    english: beta blockers
  ace_inhibitors:
    target: a inibidores da enzima de conversão da angiotensina
    english: ACE inhibitors
  amlodipine:
    target: à amlodipina
    english: amlodipine
  diuretics:
    target: a diuréticos
    english: diuretics
  statins:
    target: a estatinas
    english: statins
  glyceryl_trinitrate:
    target: à nitroglicerina
    english: glyceryl trinitrate
  levothyroxine:
    target: à levotiroxina
    english: levothyroxine
  omeprazole:
    target: ao omeprazol
    english: omeprazole
  antacids:
    target: a antiácidos
    english: antacids
  loperamide:
    target: à loperamida
    english: loperamide
  laxatives:
    target: a laxantes
    english: laxatives
  oral_rehydration_salts:
    target: a sais de reidratação oral
    english: oral rehydration salts
  antidepressants:
    target: a antidepressivos
    english: antidepressants
  sertraline:
    target: à sertralina
    english: sertraline
  lithium:
    target: ao lítio
    english: lithium
  levetiracetam:
    target: ao levetiracetam
    english: levetiracetam
  lamotrigine:
    target: à lamotrigina
    english: lamotrigine
  valproate:
    target: ao valproato
    english: valproate
  methylphenidate:
    target: ao metilfenidato
    english: methylphenidate
  immunosuppressants:
    target: a imunossupressores
    english: immunosuppressants
  contraceptive_pill:
    target: à pílula contracetiva
    english: the contraceptive pill
  local_anaesthetics:
    target: a anestésicos locais
    english: local anaesthetics
  general_anaesthetics:
    target: a anestésicos gerais
    english: general anaesthetics
  latex:
    target: ao látex
    english: latex
  iodinated_contrast:
    target: ao contraste iodado
    english: iodinated contrast
