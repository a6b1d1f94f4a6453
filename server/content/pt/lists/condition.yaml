label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
typed:
  target: 'esta doença: {text}'
  english: 'this condition: {text}'
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: diabetes tipo um
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: diabetes tipo dois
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
    target: doença pulmonar obstrutiva crónica
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: apneia do sono
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: um pacemaker
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: tensão alta
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: tensão baixa
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: doença cardíaca
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: fibrilhação auricular
    english: atrial fibrillation
  thrombosis:
    target: uma trombose
    english: a thrombosis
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
    target: drepanocitose
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: doença renal
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: doença do fígado
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: hipotiroidismo
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: insuficiência suprarrenal
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: cancro
    english: cancer
  weakened_immune_system:
    label: Weakened immune system
    target: o sistema imunitário enfraquecido
    english: a weakened immune system
  hiv:
    label: HIV
    target: o vírus da imunodeficiência humana
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: doença de Crohn
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: colite ulcerosa
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: um estoma
    english: a stoma
  arthritis:
    label: Arthritis
    target: artrite
    english: arthritis
  migraine:
    target: enxaquecas
    english: migraines
  multiple_sclerosis:
    label: Multiple sclerosis
    target: esclerose múltipla
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: doença de Parkinson
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: demência
    english: dementia
  autism:
    label: Autism
    target: autismo
    english: autism
  depression:
    label: Depression
    target: depressão
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: uma perturbação de ansiedade
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: deficiência visual
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: alergia ao pólen
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: alergia a picadas de insetos
    english: an insect sting allergy
  previous_heart_attack:
    label: History of heart attack
    target: antecedentes de enfarte
    english: a history of heart attack
  previous_stroke:
    label: History of stroke
    target: antecedentes de acidente vascular cerebral
    english: a history of stroke
  organ_transplant:
    label: Transplanted organ
    target: um órgão transplantado
    english: a transplanted organ
