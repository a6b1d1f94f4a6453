label: Medicine
picker: choice
default: penicillin
wordCategories: [medicine]
items:
  ibuprofen:
    label: Ibuprofen
    target: στην ιβουπροφαίνη
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: στην παρακεταμόλη
    english: paracetamol
  aspirin:
    label: Aspirin
    target: στην ασπιρίνη
    english: aspirin
  naproxen:
    label: Naproxen
    target: στη ναπροξένη
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: στη δικλοφενάκη
    english: diclofenac
  metamizole:
    label: Metamizole
    target: στη μεταμιζόλη
    english: metamizole
  nsaids:
    label: NSAIDs
    target: στα μη στεροειδή αντιφλεγμονώδη
    english: NSAIDs
  codeine:
    label: Codeine
    target: στην κωδεΐνη
    english: codeine
  morphine:
    label: Morphine
    target: στη μορφίνη
    english: morphine
  tramadol:
    label: Tramadol
    target: στην τραμαδόλη
    english: tramadol
  opioids:
    label: Opioids
    target: στα οπιοειδή
    english: opioids
  antibiotics:
    label: Antibiotics
    target: στα αντιβιοτικά
    english: antibiotics
  penicillin:
    label: Penicillin
    target: στην πενικιλίνη
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: στην αμοξικιλλίνη
    english: amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: στις κεφαλοσπορίνες
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: στις σουλφοναμίδες
    english: sulfonamides
  antihistamines:
    label: Antihistamines
    target: στα αντιισταμινικά
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: στη σετιριζίνη
    english: cetirizine
  loratadine:
    label: Loratadine
    target: στη λοραταδίνη
    english: loratadine
  salbutamol:
    label: Salbutamol
    target: στη σαλβουταμόλη
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: στην εισπνεόμενη κορτιζόνη
    english: inhaled steroids
  prednisolone:
    label: Prednisolone
    target: στην πρεδνιζολόνη
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: στην υδροκορτιζόνη
    english: hydrocortisone
  insulin:
    label: Insulin
    target: στην ινσουλίνη
    english: insulin
  metformin:
    label: Metformin
    target: στη μετφορμίνη
    english: metformin
  glucagon:
    label: Glucagon
    target: στη γλυκαγόνη
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: στη σεμαγλουτίδη
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: στα αντιπηκτικά
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: στη βαρφαρίνη
    english: warfarin
  apixaban:
    label: Apixaban
    target: στην απιξαμπάνη
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: στη ριβαροξαμπάνη
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: στην κλοπιδογρέλη
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: στους βήτα αναστολείς
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: στους αναστολείς μετατρεπτικού ενζύμου
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: στην αμλοδιπίνη
    english: amlodipine
  diuretics:
    label: Diuretics
    target: στα διουρητικά
    english: diuretics
  statins:
    label: Statins
    target: στις στατίνες
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: στη νιτρογλυκερίνη
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: στη λεβοθυροξίνη
    english: levothyroxine
  omeprazole:
    label: Omeprazole
    target: στην ομεπραζόλη
    english: omeprazole
  antacids:
    label: Antacids
    target: στα αντιόξινα
    english: antacids
  loperamide:
    label: Loperamide
    target: στη λοπεραμίδη
    english: loperamide
  laxatives:
    label: Laxatives
    target: στα καθαρτικά
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: στους ηλεκτρολύτες για ενυδάτωση
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: στα αντικαταθλιπτικά
    english: antidepressants
  sertraline:
    label: Sertraline
    target: στη σερτραλίνη
    english: sertraline
  lithium:
    label: Lithium
    target: στο λίθιο
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: στη λεβετιρακετάμη
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: στη λαμοτριγίνη
    english: lamotrigine
  valproate:
    label: Valproate
    target: στο βαλπροϊκό οξύ
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: στη μεθυλφαινιδάτη
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: στα ανοσοκατασταλτικά
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: στα αντισυλληπτικά χάπια
    english: contraceptive pills
  local_anaesthetics:
    label: Local anaesthetics
    target: στα τοπικά αναισθητικά
    english: local anaesthetics
  general_anaesthetics:
    label: General anaesthetics
    target: στα γενικά αναισθητικά
    english: general anaesthetics
  latex:
    label: Latex
    target: στο λάτεξ
    english: latex
  iodinated_contrast:
    label: Iodinated contrast
    target: στα ιωδιούχα σκιαγραφικά
    english: iodinated contrast
  cough_syrup:
    label: Cough syrup
    target: στο σιρόπι για τον βήχα
    english: cough syrup
typed:
  target: στο φάρμακο {text}
  english: the medicine {text}
