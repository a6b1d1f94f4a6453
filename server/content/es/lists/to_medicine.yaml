label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: 'a este medicamento: {text}'
  english: 'to this medicine: {text}'
items:
  ibuprofen:
    label: Ibuprofen
    target: al ibuprofeno
    english: to ibuprofen
  paracetamol:
    label: Paracetamol
    target: al paracetamol
    english: to paracetamol
  aspirin:
    label: Aspirin
    target: a la aspirina
    english: to aspirin
  naproxen:
    label: Naproxen
    target: al naproxeno
    english: to naproxen
  diclofenac:
    label: Diclofenac
    target: al diclofenaco
    english: to diclofenac
  metamizole:
    label: Metamizole
    target: al metamizol
    english: to metamizole
  nsaids:
    label: NSAIDs
    target: a los antiinflamatorios no esteroideos
    english: to NSAIDs
  codeine:
    label: Codeine
    target: a la codeína
    english: to codeine
  morphine:
    label: Morphine
    target: a la morfina
    english: to morphine
  tramadol:
    label: Tramadol
    target: al tramadol
    english: to tramadol
  opioids:
    label: Opioids
    target: a los opioides
    english: to opioids
  antibiotics:
    label: Antibiotics
    target: a los antibióticos
    english: to antibiotics
  penicillin:
    label: Penicillin
    target: a la penicilina
    english: to penicillin
  amoxicillin:
    label: Amoxicillin
    target: a la amoxicilina
    english: to amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: a las cefalosporinas
    english: to cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: a las sulfamidas
    english: to sulfonamides
  antihistamines:
    label: Antihistamines
    target: a los antihistamínicos
    english: to antihistamines
  cetirizine:
    label: Cetirizine
    target: a la cetirizina
    english: to cetirizine
  loratadine:
    label: Loratadine
    target: a la loratadina
    english: to loratadine
  salbutamol:
    label: Salbutamol
    target: al salbutamol
    english: to salbutamol
  prednisolone:
    label: Prednisolone
    target: a la prednisolona
    english: to prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: a la hidrocortisona
    english: to hydrocortisone
  insulin:
    label: Insulin
    target: a la insulina
    english: to insulin
  metformin:
    label: Metformin
    target: a la metformina
    english: to metformin
  glucagon:
    label: Glucagon
    target: al glucagón
    english: to glucagon
  semaglutide:
    label: Semaglutide
    target: a la semaglutida
    english: to semaglutide
  anticoagulants:
    label: Anticoagulants
    target: a los anticoagulantes
    english: to anticoagulants
  warfarin:
    label: Warfarin
    target: a la warfarina
    english: to warfarin
  apixaban:
    label: Apixaban
    target: al apixabán
    english: to apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: al rivaroxabán
    english: to rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: al clopidogrel
    english: to clopidogrel
  beta_blockers:
    label: Beta blockers
    target: a los betabloqueantes
    english: to beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: a los inhibidores de la enzima convertidora de angiotensina
    english: to ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: al amlodipino
    english: to amlodipine
  diuretics:
    label: Diuretics
    target: a los diuréticos
    english: to diuretics
  statins:
    label: Statins
    target: a las estatinas
    english: to statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: a la nitroglicerina
    english: to glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: a la levotiroxina
    english: to levothyroxine
  omeprazole:
    label: Omeprazole
    target: al omeprazol
    english: to omeprazole
  antacids:
    label: Antacids
    target: a los antiácidos
    english: to antacids
  loperamide:
    label: Loperamide
    target: a la loperamida
    english: to loperamide
  laxatives:
    label: Laxatives
    target: a los laxantes
    english: to laxatives
  antidepressants:
    label: Antidepressants
    target: a los antidepresivos
    english: to antidepressants
  sertraline:
    label: Sertraline
    target: a la sertralina
    english: to sertraline
  lithium:
    label: Lithium
    target: al litio
    english: to lithium
  levetiracetam:
    label: Levetiracetam
    target: al levetiracetam
    english: to levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: a la lamotrigina
    english: to lamotrigine
  valproate:
    label: Valproate
    target: al valproato
    english: to valproate
  methylphenidate:
    label: Methylphenidate
    target: al metilfenidato
    english: to methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: a los inmunosupresores
    english: to immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: a la píldora anticonceptiva
    english: to the contraceptive pill
  local_anaesthetics:
    label: Local anaesthetics
    target: a los anestésicos locales
    english: to local anaesthetics
  general_anaesthetics:
    label: General anaesthetics
    target: a los anestésicos generales
    english: to general anaesthetics
  latex:
    label: Latex
    target: al látex
    english: to latex
  iodinated_contrast:
    label: Iodinated contrast
    target: al contraste yodado
    english: to iodinated contrast
