label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
typed:
  target: '{text}'
  english: '{text}'
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: Diabetes Typ eins
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: Diabetes Typ zwei
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: Epilepsie
    english: epilepsy
  asthma:
    label: Asthma
    target: Asthma
    english: asthma
  copd:
    label: COPD
    target: COPD
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: Schlafapnoe
    english: sleep apnoea
  high_blood_pressure:
    label: High blood pressure
    target: Bluthochdruck
    english: high blood pressure
  atrial_fibrillation:
    label: Atrial fibrillation
    target: Vorhofflimmern
    english: atrial fibrillation
  haemophilia:
    label: Haemophilia
    target: Hämophilie
    english: haemophilia
  anaemia:
    label: Anaemia
    target: Blutarmut
    english: anaemia
  cancer:
    label: Cancer
    target: Krebs
    english: cancer
  hiv:
    label: HIV
    target: HIV
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: Morbus Crohn
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: Colitis ulcerosa
    english: ulcerative colitis
  arthritis:
    label: Arthritis
    target: Arthritis
    english: arthritis
  migraine:
    label: Migraine
    target: Migräne
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: Multiple Sklerose
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: Parkinson
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: Demenz
    english: dementia
  autism:
    label: Autism
    target: Autismus
    english: autism
  hay_fever:
    label: Hay fever
    target: Heuschnupfen
    english: hay fever
  heart_disease:
    label: Heart disease
    target: eine Herzerkrankung
    english: heart disease
  thrombosis:
    label: Thrombosis
    target: eine Thrombose
    english: thrombosis
  kidney_disease:
    label: Kidney disease
    target: eine Nierenerkrankung
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: eine Lebererkrankung
    english: liver disease
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: eine Nebenniereninsuffizienz
    english: adrenal insufficiency
  depression:
    label: Depression
    target: eine Depression
    english: depression
  hypothyroidism:
    label: Underactive thyroid
    target: eine Schilddrüsenunterfunktion
    english: an underactive thyroid
  weakened_immune_system:
    label: Weakened immune system
    target: eine Immunschwäche
    english: a weakened immune system
  anxiety_disorder:
    label: Anxiety disorder
    target: eine Angststörung
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: eine Sehbehinderung
    english: a visual impairment
  insect_sting_allergy:
    label: Insect sting allergy
    target: eine Insektengiftallergie
    english: an insect sting allergy
  sickle_cell_disease:
    label: Sickle cell disease
    target: die Sichelzellkrankheit
    english: sickle cell disease
  pacemaker:
    label: Pacemaker
    target: einen Herzschrittmacher
    english: a pacemaker
  stoma:
    label: Stoma
    target: ein Stoma
    english: a stoma
  low_blood_pressure:
    target: niedrigen Blutdruck
    english: low blood pressure
