label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: cukrovku prvního typu
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: cukrovku druhého typu
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: epilepsii
    english: epilepsy
  asthma:
    label: Asthma
    target: astma
    english: asthma
  copd:
    target: chronickou obstrukční plicní nemoc
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: spánkovou apnoi
    english: sleep apnoea
  pacemaker:
    label: Pacemaker
    target: kardiostimulátor
    english: a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: vysoký krevní tlak
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: nízký krevní tlak
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: onemocnění srdce
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: fibrilaci síní
    english: atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: za sebou infarkt
    english: had a heart attack
  previous_stroke:
    label: Previous stroke
    target: za sebou mozkovou mrtvici
    english: had a stroke
  thrombosis:
    label: Thrombosis
    target: trombózu
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: hemofilii
    english: haemophilia
  anaemia:
    label: Anaemia
    target: anémii
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: srpkovitou anémii
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: onemocnění ledvin
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: onemocnění jater
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: sníženou funkci štítné žlázy
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: nedostatečnost nadledvin
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: rakovinu
    english: cancer
  organ_transplant:
    label: Organ transplant
    target: transplantovaný orgán
    english: a transplanted organ
  weakened_immune_system:
    label: Weakened immune system
    target: oslabenou imunitu
    english: a weakened immune system
  hiv:
    target: HIV
    english: HIV
  crohns_disease:
    target: Crohnovu chorobu
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: ulcerózní kolitidu
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: stomii
    english: a stoma
  arthritis:
    label: Arthritis
    target: artritidu
    english: arthritis
  migraine:
    label: Migraine
    target: migrénu
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: roztroušenou sklerózu
    english: multiple sclerosis
  parkinsons_disease:
    target: Parkinsonovu nemoc
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: demenci
    english: dementia
  autism:
    label: Autism
    target: autismus
    english: autism
  depression:
    label: Depression
    target: depresi
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: úzkostnou poruchu
    english: an anxiety disorder
  deafness:
    label: Deafness
    target: sluchové postižení
    english: a hearing impairment
  visual_impairment:
    label: Visual impairment
    target: zrakové postižení
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: sennou rýmu
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: alergii na bodnutí hmyzem
    english: an insect sting allergy
