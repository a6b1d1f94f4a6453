label: Medicine
picker: choice
default: metformin
wordCategories: [medicine]
typed:
  target: tomo {text}
  english: I take {text}
items:
  ibuprofen:
    label: Ibuprofen
    target: tomo ibuprofeno
    english: I take ibuprofen
  paracetamol:
    label: Paracetamol
    target: tomo paracetamol
    english: I take paracetamol
  aspirin:
    label: Aspirin
    target: tomo aspirina
    english: I take aspirin
  naproxen:
    label: Naproxen
    target: tomo naproxeno
    english: I take naproxen
  diclofenac:
    label: Diclofenac
    target: tomo diclofenaco
    english: I take diclofenac
  metamizole:
    label: Metamizole
    target: tomo metamizol
    english: I take metamizole
  nsaids:
    label: NSAIDs
    target: tomo antiinflamatorios no esteroideos
    english: I take NSAIDs
  codeine:
    label: Codeine
    target: tomo codeína
    english: I take codeine
  morphine:
    label: Morphine
    target: tomo morfina
    english: I take morphine
  tramadol:
    label: Tramadol
    target: tomo tramadol
    english: I take tramadol
  opioids:
    label: Opioids
    target: tomo opioides
    english: I take opioids
  antibiotics:
    label: Antibiotics
    target: tomo antibióticos
    english: I take antibiotics
  penicillin:
    label: Penicillin
    target: tomo penicilina
    english: I take penicillin
  amoxicillin:
    label: Amoxicillin
    target: tomo amoxicilina
    english: I take amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: tomo cefalosporinas
    english: I take cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: tomo sulfamidas
    english: I take sulfonamides
  antihistamines:
    label: Antihistamines
    target: tomo antihistamínicos
    english: I take antihistamines
  cetirizine:
    label: Cetirizine
    target: tomo cetirizina
    english: I take cetirizine
  loratadine:
    label: Loratadine
    target: tomo loratadina
    english: I take loratadine
  salbutamol:
    label: Salbutamol
    target: uso salbutamol
    english: I use salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: uso un inhalador de corticoides
    english: I use a steroid inhaler
  prednisolone:
    label: Prednisolone
    target: tomo prednisolona
    english: I take prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: tomo hidrocortisona
    english: I take hydrocortisone
  insulin:
    label: Insulin
    target: me pongo insulina
    english: I take insulin
  metformin:
    label: Metformin
    target: tomo metformina
    english: I take metformin
  semaglutide:
    label: Semaglutide
    target: uso semaglutida
    english: I use semaglutide
  anticoagulants:
    label: Anticoagulants
    target: tomo anticoagulantes
    english: I take anticoagulants
  warfarin:
    label: Warfarin
    target: tomo warfarina
    english: I take warfarin
  apixaban:
    label: Apixaban
    target: tomo apixabán
    english: I take apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: tomo rivaroxabán
    english: I take rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: tomo clopidogrel
    english: I take clopidogrel
  beta_blockers:
    label: Beta blockers
    target: tomo betabloqueantes
    english: I take beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: tomo inhibidores de la enzima convertidora de angiotensina
    english: I take ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: tomo amlodipino
    english: I take amlodipine
  diuretics:
    label: Diuretics
    target: tomo diuréticos
    english: I take diuretics
  statins:
    label: Statins
    target: tomo estatinas
    english: I take statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: uso nitroglicerina
    english: I use glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: tomo levotiroxina
    english: I take levothyroxine
  omeprazole:
    label: Omeprazole
    target: tomo omeprazol
    english: I take omeprazole
  antacids:
    label: Antacids
    target: tomo antiácidos
    english: I take antacids
  loperamide:
    label: Loperamide
    target: tomo loperamida
    english: I take loperamide
  laxatives:
    label: Laxatives
    target: tomo laxantes
    english: I take laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: tomo suero oral
    english: I take oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: tomo antidepresivos
    english: I take antidepressants
  sertraline:
    label: Sertraline
    target: tomo sertralina
    english: I take sertraline
  lithium:
    label: Lithium
    target: tomo litio
    english: I take lithium
  levetiracetam:
    label: Levetiracetam
    target: tomo levetiracetam
    english: I take levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: tomo lamotrigina
    english: I take lamotrigine
  valproate:
    label: Valproate
    target: tomo valproato
    english: I take valproate
  methylphenidate:
    label: Methylphenidate
    target: tomo metilfenidato
    english: I take methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: tomo inmunosupresores
    english: I take immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: tomo la píldora anticonceptiva
    english: I take the contraceptive pill
