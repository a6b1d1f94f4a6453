label: Allergy
picker: choice
default: penicillin
wordCategories: [medicine]
typed:
  target: 'a questo farmaco: {text}'
  english: 'to this medicine: {text}'
items:
  penicillin:
    label: Penicillin
    target: alla penicillina
    english: to penicillin
  amoxicillin:
    label: Amoxicillin
    target: all’amoxicillina
    english: to amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: alle cefalosporine
    english: to cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: ai sulfamidici
    english: to sulfonamides
  antibiotics:
    label: Antibiotics
    target: agli antibiotici
    english: to antibiotics
  aspirin:
    label: Aspirin
    target: all’aspirina
    english: to aspirin
  ibuprofen:
    label: Ibuprofen
    target: all’ibuprofene
    english: to ibuprofen
  naproxen:
    label: Naproxen
    target: al naprossene
    english: to naproxen
  diclofenac:
    label: Diclofenac
    target: al diclofenac
    english: to diclofenac
  nsaids:
    label: NSAIDs
    target: agli antinfiammatori non steroidei
    english: to NSAIDs
  paracetamol:
    label: Paracetamol
    target: al paracetamolo
    english: to paracetamol
  metamizole:
    label: Metamizole
    target: al metamizolo
    english: to metamizole
  codeine:
    label: Codeine
    target: alla codeina
    english: to codeine
  morphine:
    label: Morphine
    target: alla morfina
    english: to morphine
  tramadol:
    label: Tramadol
    target: al tramadolo
    english: to tramadol
  opioids:
    label: Opioids
    target: agli oppioidi
    english: to opioids
  ace_inhibitors:
    label: ACE inhibitors
    target: agli ACE-inibitori
    english: to ACE inhibitors
  lamotrigine:
    label: Lamotrigine
    target: alla lamotrigina
    english: to lamotrigine
  local_anaesthetics:
    label: Local anaesthetics
    target: agli anestetici locali
    english: to local anaesthetics
  general_anaesthetics:
    label: General anaesthetics
    target: agli anestetici generali
    english: to general anaesthetics
  latex:
    label: Latex
    target: al lattice
    english: to latex
  iodinated_contrast:
    label: Iodinated contrast
    target: al mezzo di contrasto iodato
    english: to iodinated contrast
