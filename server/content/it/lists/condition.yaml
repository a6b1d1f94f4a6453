label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
typed:
  target: 'questa patologia: {text}'
  english: 'this condition: {text}'
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: il diabete di tipo uno
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: il diabete di tipo due
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: l’epilessia
    english: epilepsy
  asthma:
    label: Asthma
    target: l’asma
    english: asthma
  copd:
    label: COPD
    target: la broncopneumopatia cronica ostruttiva
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: l’apnea notturna
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: un pacemaker
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: la pressione alta
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: la pressione bassa
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: una cardiopatia
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: la fibrillazione atriale
    english: atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: avuto un infarto in passato
    english: had a heart attack in the past
  previous_stroke:
    label: Previous stroke
    target: avuto un ictus in passato
    english: had a stroke in the past
  thrombosis:
    label: Thrombosis
    target: una trombosi
    english: a thrombosis
  haemophilia:
    label: Haemophilia
    target: l’emofilia
    english: haemophilia
  anaemia:
    label: Anaemia
    target: l’anemia
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: l’anemia falciforme
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: una malattia renale
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: una malattia del fegato
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: l’ipotiroidismo
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: un’insufficienza surrenalica
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: un cancro
    english: cancer
  organ_transplant:
    label: Organ transplant
    target: avuto un trapianto d’organo
    english: had an organ transplant
  weakened_immune_system:
    label: Weakened immune system
    target: le difese immunitarie basse
    english: a weakened immune system
  hiv:
    label: HIV
    target: l’HIV
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: il morbo di Crohn
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: la colite ulcerosa
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: una stomia
    english: a stoma
  arthritis:
    label: Arthritis
    target: l’artrite o l’artrosi
    english: arthritis
  migraine:
    label: Migraine
    target: l’emicrania
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: la sclerosi multipla
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: il morbo di Parkinson
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: una forma di demenza
    english: dementia
  autism:
    label: Autism
    target: un disturbo dello spettro autistico
    english: autism
  depression:
    label: Depression
    target: la depressione
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: un disturbo d’ansia
    english: an anxiety disorder
  coeliac_disease:
    label: Coeliac disease
    target: la celiachia
    english: coeliac disease
  insect_sting_allergy:
    label: Insect sting allergy
    target: un’allergia alle punture d’insetto
    english: an insect sting allergy
