label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: tip bir diyabet
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: tip iki diyabet
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: epilepsi
    english: epilepsy
  asthma:
    label: Asthma
    target: astım
    english: asthma
  copd:
    label: COPD
    target: KOAH
    audioText: koah
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: uyku apnesi
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: kalp pili
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: yüksek tansiyon
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: düşük tansiyon
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: kalp hastalığı
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: atriyal fibrilasyon
    english: atrial fibrillation
  thrombosis:
    label: Thrombosis
    target: tromboz
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: hemofili
    english: haemophilia
  anaemia:
    label: Anaemia
    target: kansızlık
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: orak hücreli anemi
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: böbrek hastalığı
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: karaciğer hastalığı
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: hipotiroidi
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: böbrek üstü bezi yetmezliği
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: kanser
    english: cancer
  weakened_immune_system:
    label: Weakened immune system
    target: bağışıklık sistemi zayıflığı
    english: a weakened immune system
  hiv:
    label: HIV
    target: HIV
    audioText: haş i ve
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: Crohn hastalığı
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: ülseratif kolit
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: stoma
    english: a stoma
  arthritis:
    label: Arthritis
    target: artrit
    english: arthritis
  migraine:
    label: Migraine
    target: migren
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: multipl skleroz
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: Parkinson hastalığı
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: demans
    english: dementia
  autism:
    label: Autism
    target: otizm
    english: autism
  depression:
    label: Depression
    target: depresyon
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: anksiyete bozukluğu
    english: an anxiety disorder
  visual_impairment:
    label: Visual impairment
    target: görme engeli
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: saman nezlesi
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: böcek sokması alerjisi
    english: an insect sting allergy
  previous_heart_attack:
    label: Previous heart attack
    target: kalp krizi öyküsü
    english: a history of heart attack
  previous_stroke:
    label: Previous stroke
    target: inme öyküsü
    english: a history of stroke
