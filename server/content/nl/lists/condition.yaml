label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: diabetes type één
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: diabetes type twee
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: epilepsie
    english: epilepsy
  asthma:
    label: Asthma
    target: astma
    english: asthma
  copd:
    label: COPD
    target: COPD
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: slaapapneu
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: een pacemaker
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: hoge bloeddruk
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: lage bloeddruk
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: een hartaandoening
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: boezemfibrilleren
    english: atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: een hartinfarct gehad
    english: had a heart attack
  previous_stroke:
    label: Previous stroke
    target: een beroerte gehad
    english: had a stroke
  thrombosis:
    label: Thrombosis
    target: trombose
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: hemofilie
    english: haemophilia
  anaemia:
    label: Anaemia
    target: bloedarmoede
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: sikkelcelziekte
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: een nierziekte
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: een leverziekte
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: een trage schildklier
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: bijnierinsufficiëntie
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: kanker
    english: cancer
  organ_transplant:
    label: Organ transplant
    target: een orgaantransplantatie gehad
    english: had an organ transplant
  weakened_immune_system:
    label: Weakened immune system
    target: een verzwakt afweersysteem
    english: a weakened immune system
  hiv:
    label: HIV
    target: hiv
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: de ziekte van Crohn
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: colitis ulcerosa
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: een stoma
    english: a stoma
  arthritis:
    label: Arthritis
    target: artritis
    english: arthritis
  migraine:
    label: Migraine
    target: migraine
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: multiple sclerose
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: de ziekte van Parkinson
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: dementie
    english: dementia
  autism:
    label: Autism
    target: autisme
    english: autism
  depression:
    label: Depression
    target: een depressie
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: een angststoornis
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: een visuele beperking
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: hooikoorts
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: een allergie voor insectensteken
    english: an insect sting allergy
