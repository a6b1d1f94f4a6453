label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: tip bir diyabet hastasıyım
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: tip iki diyabet hastasıyım
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: epilepsi hastasıyım
    english: epilepsy
  asthma:
    label: Asthma
    target: astım hastasıyım
    english: asthma
  copd:
    label: COPD
    target: KOAH hastasıyım
    audioText: koah hastasıyım
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: uyku apnem var
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: kalp pilim var
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: yüksek tansiyonum var
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: düşük tansiyonum var
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: kalp hastasıyım
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: atriyal fibrilasyonum var
    english: atrial fibrillation
  thrombosis:
    label: Thrombosis
    target: bende tromboz var
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: hemofili hastasıyım
    english: haemophilia
  anaemia:
    label: Anaemia
    target: kansızlığım var
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: orak hücreli anemi hastasıyım
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: böbrek hastasıyım
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: karaciğer hastasıyım
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: hipotiroidi hastasıyım
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: böbrek üstü bezi yetmezliğim var
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: kanser hastasıyım
    english: cancer
  weakened_immune_system:
    label: Weakened immune system
    target: bağışıklık sistemim zayıf
    english: a weakened immune system
  hiv:
    label: HIV
    target: HIV pozitifim
    audioText: haş i ve pozitifim
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: Crohn hastasıyım
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: ülseratif kolit hastasıyım
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: stomam var
    english: a stoma
  arthritis:
    label: Arthritis
    target: artritim var
    english: arthritis
  migraine:
    label: Migraine
    target: migrenim var
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: multipl skleroz hastasıyım
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: Parkinson hastasıyım
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: demans hastasıyım
    english: dementia
  autism:
    label: Autism
    target: otizmliyim
    english: autism
  depression:
    label: Depression
    target: depresyon hastasıyım
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: anksiyete bozukluğum var
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: görme engelliyim
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: saman nezlem var
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: böcek sokmasına alerjim var
    english: an insect sting allergy
  previous_heart_attack:
    label: Previous heart attack
    target: daha önce kalp krizi geçirdim
    english: had a heart attack in the past
  previous_stroke:
    label: Previous stroke
    target: daha önce inme geçirdim
    english: had a stroke in the past
