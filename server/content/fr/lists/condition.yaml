label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
typed:
  target: 'j’ai ce problème de santé : {text}'
  pronunciation: zhay suh proh-blehm duh sahn-tay, {text}
  english: 'I have this condition: {text}'
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: j’ai un diabète de type un
    pronunciation: zhay an dyah-beht duh teep an
    english: I have type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: j’ai un diabète de type deux
    pronunciation: zhay an dyah-beht duh teep duh
    english: I have type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: je suis épileptique
    pronunciation: zhuh swee zay-pee-lehp-teek
    english: I have epilepsy
  asthma:
    label: Asthma
    target: je suis asthmatique
    pronunciation: zhuh swee zahs-mah-teek
    english: I have asthma
  copd:
    label: COPD
    target: j’ai une bronchopneumopathie chronique obstructive
    pronunciation: zhay ewn brohn-koh-pnuh-moh-pah-tee kroh-neek obs-trewk-teev
    english: I have COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: je fais de l’apnée du sommeil
    pronunciation: zhuh feh duh lahp-nay dew soh-mehy
    english: I have sleep apnoea
  pregnancy:
    label: Pregnancy
    target: je suis enceinte
    pronunciation: zhuh swee zahn-sant
    english: I’m pregnant
  breastfeeding:
    label: Breastfeeding
    target: j’allaite
    pronunciation: zhah-leht
    english: I’m breastfeeding
  pacemaker:
    label: Pacemaker
    target: je porte un stimulateur cardiaque
    pronunciation: zhuh port an stee-mew-lah-tuhr kahr-dyahk
    english: I have a pacemaker
  high_blood_pressure:
    label: High blood pressure
    target: je fais de l’hypertension
    pronunciation: zhuh feh duh lee-pehr-tahn-syohn
    english: I have high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: j’ai une tension basse
    pronunciation: zhay ewn tahn-syohn bahs
    english: I have low blood pressure
  heart_disease:
    label: Heart disease
    target: j’ai une maladie cardiaque
    pronunciation: zhay ewn mah-lah-dee kahr-dyahk
    english: I have heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: j’ai une fibrillation auriculaire
    pronunciation: zhay ewn fee-bree-lah-syohn oh-ree-kew-lehr
    english: I have atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: j’ai déjà fait un infarctus
    pronunciation: zhay day-zhah feh an nan-fahrk-tews
    english: I’ve had a heart attack before
  previous_stroke:
    label: Previous stroke
    target: j’ai déjà fait un accident vasculaire cérébral
    pronunciation: zhay day-zhah feh an nahk-see-dahn vahs-kew-lehr say-ray-brahl
    english: I’ve had a stroke before
  thrombosis:
    label: Thrombosis
    target: j’ai une thrombose
    pronunciation: zhay ewn trohn-bohz
    english: I have thrombosis
  haemophilia:
    label: Haemophilia
    target: je suis hémophile
    pronunciation: zhuh swee zay-moh-feel
    english: I have haemophilia
  anaemia:
    label: Anaemia
    target: je fais de l’anémie
    pronunciation: zhuh feh duh lah-nay-mee
    english: I have anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: j’ai la drépanocytose
    pronunciation: zhay lah dray-pah-noh-see-tohz
    english: I have sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: j’ai une maladie rénale
    pronunciation: zhay ewn mah-lah-dee ray-nahl
    english: I have kidney disease
  liver_disease:
    label: Liver disease
    target: j’ai une maladie du foie
    pronunciation: zhay ewn mah-lah-dee dew fwah
    english: I have liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: j’ai une hypothyroïdie
    pronunciation: zhay ewn ee-poh-tee-roh-ee-dee
    english: I have an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: j’ai une insuffisance surrénale
    pronunciation: zhay ewn an-sew-fee-zahns sew-ray-nahl
    english: I have adrenal insufficiency
  cancer:
    label: Cancer
    target: j’ai un cancer
    pronunciation: zhay an kahn-sehr
    english: I have cancer
  organ_transplant:
    label: Organ transplant
    target: j’ai eu une greffe d’organe
    pronunciation: zhay ew ewn grehf dor-gahnn
    english: I’ve had an organ transplant
  weakened_immune_system:
    label: Weakened immune system
    target: j’ai un système immunitaire affaibli
    pronunciation: zhay an sees-tehm ee-mew-nee-tehr ah-feh-blee
    english: I have a weakened immune system
  hiv:
    label: HIV
    target: j’ai le VIH
    pronunciation: zhay luh vay ee ahsh
    audioText: j’ai le vé i ache
    english: I have HIV
  crohns_disease:
    label: Crohn’s disease
    target: j’ai la maladie de Crohn
    pronunciation: zhay lah mah-lah-dee duh kron
    english: I have Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: j’ai une rectocolite hémorragique
    pronunciation: zhay ewn rehk-toh-koh-leet ay-moh-rah-zheek
    english: I have ulcerative colitis
  stoma:
    label: Stoma
    target: j’ai une stomie
    pronunciation: zhay ewn stoh-mee
    english: I have a stoma
  arthritis:
    label: Arthritis
    target: j’ai de l’arthrite ou de l’arthrose
    pronunciation: zhay duh lahr-treet oo duh lahr-trohz
    english: I have arthritis
  migraine:
    label: Migraine
    target: je souffre de migraines
    pronunciation: zhuh soofr duh mee-grehn
    english: I get migraines
  multiple_sclerosis:
    label: Multiple sclerosis
    target: j’ai une sclérose en plaques
    pronunciation: zhay ewn sklay-rohz ahn plahk
    english: I have multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: j’ai la maladie de Parkinson
    pronunciation: zhay lah mah-lah-dee duh pahr-keen-son
    english: I have Parkinson’s disease
  dementia:
    label: Dementia
    target: je souffre de démence
    pronunciation: zhuh soofr duh day-mahns
    english: I have dementia
  autism:
    label: Autism
    target: je suis autiste
    pronunciation: zhuh swee zoh-teest
    english: I’m autistic
  depression:
    label: Depression
    target: je souffre de dépression
    pronunciation: zhuh soofr duh day-preh-syohn
    english: I have depression
  anxiety_disorder:
    label: Anxiety disorder
    target: j’ai un trouble anxieux
    pronunciation: zhay an troobl ahnk-syuh
    english: I have an anxiety disorder
  deafness:
    label: Deafness
    target: je souffre de surdité
    pronunciation: zhuh soofr duh sewr-dee-tay
    english: I’m deaf
  visual_impairment:
    label: Visual impairment
    target: j’ai une déficience visuelle
    pronunciation: zhay ewn day-fee-syahns vee-zew-ehl
    english: I have a visual impairment
  hay_fever:
    label: Hay fever
    target: j’ai le rhume des foins
    pronunciation: zhay luh rewm day fwan
    english: I have hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: je suis allergique aux piqûres d’insectes
    pronunciation: zhuh swee zah-lehr-zheek oh pee-kewr dan-sehkt
    english: I’m allergic to insect stings
