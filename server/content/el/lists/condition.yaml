label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: διαβήτη τύπου ένα
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: διαβήτη τύπου δύο
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: επιληψία
    english: epilepsy
  asthma:
    label: Asthma
    target: άσθμα
    english: asthma
  copd:
    label: COPD
    target: χρόνια αποφρακτική πνευμονοπάθεια
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: υπνική άπνοια
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: βηματοδότη
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: υπέρταση
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: υπόταση
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: καρδιοπάθεια
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: κολπική μαρμαρυγή
    english: atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: ιστορικό εμφράγματος
    english: a history of heart attack
  previous_stroke:
    label: Previous stroke
    target: ιστορικό εγκεφαλικού
    english: a history of stroke
  thrombosis:
    label: Thrombosis
    target: θρόμβωση
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: αιμορροφιλία
    english: haemophilia
  anaemia:
    label: Anaemia
    target: αναιμία
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: δρεπανοκυτταρική νόσο
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: νεφρική νόσο
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: ηπατική νόσο
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: υποθυρεοειδισμό
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: επινεφριδιακή ανεπάρκεια
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: καρκίνο
    english: cancer
  weakened_immune_system:
    label: Weakened immune system
    target: εξασθενημένο ανοσοποιητικό
    english: a weakened immune system
  hiv:
    label: HIV
    target: λοίμωξη από τον ιό της ανθρώπινης ανοσοανεπάρκειας
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: νόσο του Κρον
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: ελκώδη κολίτιδα
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: στομία
    english: a stoma
  arthritis:
    label: Arthritis
    target: αρθρίτιδα
    english: arthritis
  migraine:
    label: Migraine
    target: ημικρανία
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: σκλήρυνση κατά πλάκας
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: νόσο του Πάρκινσον
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: άνοια
    english: dementia
  autism:
    label: Autism
    target: αυτισμό
    english: autism
  depression:
    label: Depression
    target: κατάθλιψη
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: αγχώδη διαταραχή
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: προβλήματα όρασης
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: αλλεργική ρινίτιδα
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: αλλεργία στα τσιμπήματα εντόμων
    english: an insect sting allergy
