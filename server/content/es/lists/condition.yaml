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
    target: diabetes tipo uno
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: diabetes tipo dos
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: epilepsia
    english: epilepsy
  asthma:
    label: Asthma
    target: asma
    english: asthma
  copd:
    label: COPD
    target: enfermedad pulmonar obstructiva crónica
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: apnea del sueño
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: un marcapasos
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: hipertensión
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: hipotensión
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: una enfermedad cardíaca
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: fibrilación auricular
    english: atrial fibrillation
  thrombosis:
    label: Thrombosis
    target: trombosis
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: hemofilia
    english: haemophilia
  anaemia:
    label: Anaemia
    target: anemia
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: anemia falciforme
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: una enfermedad renal
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: una enfermedad hepática
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: hipotiroidismo
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: insuficiencia suprarrenal
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: cáncer
    english: cancer
  organ_transplant:
    label: Organ transplant
    target: un órgano trasplantado
    english: a transplanted organ
  weakened_immune_system:
    label: Weakened immune system
    target: inmunodepresión
    english: a weakened immune system
  hiv:
    label: HIV
    target: VIH
    pronunciation: OO-beh ee AH-cheh
    audioText: uve i hache
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: enfermedad de Crohn
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: colitis ulcerosa
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: un estoma
    english: a stoma
  arthritis:
    label: Arthritis
    target: artritis
    english: arthritis
  migraine:
    label: Migraine
    target: migraña
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: esclerosis múltiple
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: párkinson
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: demencia
    english: dementia
  autism:
    label: Autism
    target: autismo
    english: autism
  depression:
    label: Depression
    target: depresión
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: un trastorno de ansiedad
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: discapacidad visual
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: alergia al polen
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: alergia a las picaduras de insectos
    english: an insect sting allergy
