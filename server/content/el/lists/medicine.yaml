label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
items:
  ibuprofen:
    label: Ibuprofen
    target: ιβουπροφαίνη
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: παρακεταμόλη
    english: paracetamol
  aspirin:
    label: Aspirin
    target: ασπιρίνη
    english: aspirin
  naproxen:
    label: Naproxen
    target: ναπροξένη
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: δικλοφενάκη
    english: diclofenac
  metamizole:
    label: Metamizole
    target: μεταμιζόλη
    english: metamizole
  nsaids:
    label: NSAIDs
    target: μη στεροειδή αντιφλεγμονώδη
    english: NSAIDs
  codeine:
    label: Codeine
    target: κωδεΐνη
    english: codeine
  morphine:
    label: Morphine
    target: μορφίνη
    english: morphine
  tramadol:
    label: Tramadol
    target: τραμαδόλη
    english: tramadol
  opioids:
    label: Opioids
    target: οπιοειδή
    english: opioids
  antibiotics:
    label: Antibiotics
    target: αντιβιοτικά
    english: antibiotics
  penicillin:
    label: Penicillin
    target: πενικιλίνη
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: αμοξικιλλίνη
    english: amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: κεφαλοσπορίνες
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: σουλφοναμίδες
    english: sulfonamides
  antihistamines:
    label: Antihistamines
    target: αντιισταμινικά
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: σετιριζίνη
    english: cetirizine
  loratadine:
    label: Loratadine
    target: λοραταδίνη
    english: loratadine
  adrenaline_auto_injector:
    label: Adrenaline auto-injector
    target: αυτοενιέμενη αδρεναλίνη
    english: adrenaline auto-injectors
  salbutamol:
    label: Salbutamol
    target: σαλβουταμόλη
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: εισπνεόμενη κορτιζόνη
    english: inhaled steroids
  prednisolone:
    label: Prednisolone
    target: πρεδνιζολόνη
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: υδροκορτιζόνη
    english: hydrocortisone
  insulin:
    label: Insulin
    target: ινσουλίνη
    english: insulin
  metformin:
    label: Metformin
    target: μετφορμίνη
    english: metformin
  glucagon:
    label: Glucagon
    target: γλυκαγόνη
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: σεμαγλουτίδη
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: αντιπηκτικά
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: βαρφαρίνη
    english: warfarin
  apixaban:
    label: Apixaban
    target: απιξαμπάνη
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: ριβαροξαμπάνη
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: κλοπιδογρέλη
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: βήτα αναστολείς
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: αναστολείς μετατρεπτικού ενζύμου
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: αμλοδιπίνη
    english: amlodipine
  diuretics:
    label: Diuretics
    target: διουρητικά
    english: diuretics
  statins:
    label: Statins
    target: στατίνες
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: νιτρογλυκερίνη
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: λεβοθυροξίνη
    english: levothyroxine
  omeprazole:
    label: Omeprazole
    target: ομεπραζόλη
    english: omeprazole
  antacids:
    label: Antacids
    target: αντιόξινα
    english: antacids
  loperamide:
    label: Loperamide
    target: λοπεραμίδη
    english: loperamide
  laxatives:
    label: Laxatives
    target: καθαρτικά
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: ηλεκτρολύτες για ενυδάτωση
    english: oral rehydration salts
  antidepressants:
    label: Antidepressants
    target: αντικαταθλιπτικά
    english: antidepressants
  sertraline:
    label: Sertraline
    target: σερτραλίνη
    english: sertraline
  lithium:
    label: Lithium
    target: λίθιο
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: λεβετιρακετάμη
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: λαμοτριγίνη
    english: lamotrigine
  valproate:
    label: Valproate
    target: βαλπροϊκό οξύ
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: μεθυλφαινιδάτη
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: ανοσοκατασταλτικά
    english: immunosuppressants
  contraceptive_pill:
    label: Contraceptive pill
    target: αντισυλληπτικά χάπια
    english: contraceptive pills
  cough_syrup:
    label: Cough syrup
    target: σιρόπι για τον βήχα
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: παρακεταμόλη για παιδιά
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: ιβουπροφαίνη για παιδιά
    english: children’s ibuprofen
typed:
  target: το φάρμακο {text}
  english: the medicine {text}
