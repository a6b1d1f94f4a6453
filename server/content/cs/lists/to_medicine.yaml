label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
items:
  ibuprofen:
    label: Ibuprofen
    target: na ibuprofen
    english: to ibuprofen
  paracetamol:
    label: Paracetamol
    target: na paracetamol
    english: to paracetamol
  aspirin:
    label: Aspirin
    target: na aspirin
    english: to aspirin
  naproxen:
    label: Naproxen
    target: na naproxen
    english: to naproxen
  diclofenac:
    label: Diclofenac
    target: na diklofenak
    english: to diclofenac
  metamizole:
    label: Metamizole
    target: na metamizol
    english: to metamizole
  nsaids:
    label: NSAIDs
    target: na nesteroidní antirevmatika
    english: to NSAIDs
  codeine:
    label: Codeine
    target: na kodein
    english: to codeine
  morphine:
    label: Morphine
    target: na morfin
    english: to morphine
  tramadol:
    label: Tramadol
    target: na tramadol
    english: to tramadol
  opioids:
    label: Opioids
    target: na opioidy
    english: to opioids
  antibiotics:
    label: Antibiotics
    target: na antibiotika
    english: to antibiotics
  penicillin:
    label: Penicillin
    target: na penicilin
    english: to penicillin
  amoxicillin:
    label: Amoxicillin
    target: na amoxicilin
    english: to amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: na cefalosporiny
    english: to cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: na sulfonamidy
    english: to sulfonamides
  antihistamines:
    label: Antihistamines
    target: na antihistaminika
    english: to antihistamines
  cetirizine:
    label: Cetirizine
    target: na cetirizin
    english: to cetirizine
  loratadine:
    label: Loratadine
    target: na loratadin
    english: to loratadine
  salbutamol:
    label: Salbutamol
    target: na salbutamol
    english: to salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: na inhalační kortikoidy
    english: to inhaled steroids
  prednisolone:
    label: Prednisolone
    target: na prednisolon
    english: to prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: na hydrokortison
    english: to hydrocortisone
  insulin:
    label: Insulin
    target: na inzulin
    english: to insulin
  metformin:
    label: Metformin
    target: na metformin
    english: to metformin
  glucagon:
    label: Glucagon
    target: na glukagon
    english: to glucagon
  semaglutide:
    label: Semaglutide
    target: na semaglutid
    english: to semaglutide
  anticoagulants:
    label: Anticoagulants
    target: na léky na ředění krve
    english: to anticoagulants
  warfarin:
    label: Warfarin
    target: na warfarin
    english: to warfarin
  apixaban:
    label: Apixaban
    target: na apixaban
    english: to apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: na rivaroxaban
    english: to rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: na klopidogrel
    english: to clopidogrel
  beta_blockers:
    label: Beta blockers
    target: na betablokátory
    english: to beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: na inhibitory ACE
    english: to ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: na amlodipin
    english: to amlodipine
  diuretics:
    label: Diuretics
    target: na diuretika
    english: to diuretics
  statins:
    label: Statins
    target: na statiny
    english: to statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: na nitroglycerin
    english: to glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: na levothyroxin
    english: to levothyroxine
  omeprazole:
    label: Omeprazole
    target: na omeprazol
    english: to omeprazole
  antacids:
    label: Antacids
    target: na antacida
    english: to antacids
  loperamide:
    label: Loperamide
    target: na loperamid
    english: to loperamide
  laxatives:
    label: Laxatives
    target: na projímadla
    english: to laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: na rehydratační roztok
    english: to oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: na antidepresiva
    english: to antidepressants
  sertraline:
    label: Sertraline
    target: na sertralin
    english: to sertraline
  lithium:
    label: Lithium
    target: na lithium
    english: to lithium
  levetiracetam:
    label: Levetiracetam
    target: na levetiracetam
    english: to levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: na lamotrigin
    english: to lamotrigine
  valproate:
    label: Valproate
    target: na valproát
    english: to valproate
  methylphenidate:
    label: Methylphenidate
    target: na methylfenidát
    english: to methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: na imunosupresiva
    english: to immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: na antikoncepční pilulky
    english: to the contraceptive pill
  local_anaesthetics:
    label: Local anaesthetics
    target: na lokální anestetika
    english: to local anaesthetics
  general_anaesthetics:
    label: General anaesthetics
    target: na celková anestetika
    english: to general anaesthetics
  latex:
    label: Latex
    target: na latex
    english: to latex
  iodinated_contrast:
    label: Iodinated contrast
    target: na jodovou kontrastní látku
    english: to iodinated contrast
  cough_syrup:
    label: Cough syrup
    target: na sirup proti kašli
    english: to cough syrup
