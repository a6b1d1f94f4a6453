label: Symptom
picker: choice
default: headache
wordCategories: [symptom, condition]
items:
  back_pain:
    label: Back pain
    target: le mal de dos
    pronunciation: luh mahl duh doh
    english: back pain
  blister:
    label: Blisters
    target: les ampoules
    pronunciation: lay zahn-pool
    english: blisters
  blocked_nose:
    label: Blocked nose
    target: le nez bouché
    pronunciation: luh nay boo-shay
    english: a blocked nose
  common_cold:
    label: Cold
    target: le rhume
    pronunciation: luh rewm
    english: a cold
  constipation:
    label: Constipation
    target: la constipation
    pronunciation: lah kohns-tee-pah-syohn
    english: constipation
  cough:
    label: Cough
    target: la toux
    pronunciation: lah too
    english: a cough
  cystitis:
    label: Cystitis
    target: la cystite
    pronunciation: lah sees-teet
    english: cystitis
  diarrhoea:
    label: Diarrhoea
    target: la diarrhée
    pronunciation: lah dyah-ray
    english: diarrhoea
  dizziness:
    label: Dizziness
    target: les vertiges
    pronunciation: lay vehr-teezh
    english: dizziness
  earache:
    label: Earache
    target: le mal d’oreille
    pronunciation: luh mahl doh-rehy
    english: earache
  fever:
    label: Fever
    target: la fièvre
    pronunciation: lah fyehvr
    english: a fever
  flu:
    label: Flu
    target: la grippe
    pronunciation: lah greep
    english: flu
  hay_fever:
    label: Hay fever
    target: le rhume des foins
    pronunciation: luh rewm day fwan
    english: hay fever
  headache:
    label: Headache
    target: le mal de tête
    pronunciation: luh mahl duh teht
    english: a headache
  heartburn:
    label: Heartburn
    target: les brûlures d’estomac
    pronunciation: lay brew-lewr dehs-toh-mah
    english: heartburn
  insect_bite:
    label: Insect bites
    target: les piqûres d’insectes
    pronunciation: lay pee-kewr dan-sehkt
    english: insect bites
  insomnia:
    label: Insomnia
    target: l’insomnie
    pronunciation: lan-som-nee
    english: insomnia
  itching:
    label: Itching
    target: les démangeaisons
    pronunciation: lay day-mahn-zheh-zohn
    english: itching
  nausea:
    label: Nausea
    target: les nausées
    pronunciation: lay noh-zay
    english: nausea
  period_pain:
    label: Period pain
    target: les règles douloureuses
    pronunciation: lay rehgl doo-loo-ruhz
    english: period pain
  rash:
    label: Rash
    target: les éruptions cutanées
    pronunciation: lay zay-rewp-syohn kew-tah-nay
    english: rashes
  sore_throat:
    label: Sore throat
    target: le mal de gorge
    pronunciation: luh mahl duh gorzh
    english: a sore throat
  stomach_ache:
    label: Stomach ache
    target: le mal de ventre
    pronunciation: luh mahl duh vahntr
    english: stomach ache
  sunburn:
    label: Sunburn
    target: les coups de soleil
    pronunciation: lay koo duh soh-lehy
    english: sunburn
  thrush:
    label: Thrush
    target: les mycoses vaginales
    pronunciation: lay mee-kohz vah-zhee-nahl
    english: vaginal thrush
  toothache:
    label: Toothache
    target: le mal de dents
    pronunciation: luh mahl duh dahn
    english: toothache
  travel_sickness:
    label: Travel sickness
    target: le mal des transports
    pronunciation: luh mahl day trahn-spor
    english: travel sickness
  vomiting:
    label: Vomiting
    target: les vomissements
    pronunciation: lay voh-mees-mahn
    english: vomiting
  nosebleed:
    label: Nosebleeds
    target: les saignements de nez
    pronunciation: lay sehn-yuh-mahn duh nay
    english: nosebleeds
  conjunctivitis:
    label: Conjunctivitis
    target: la conjonctivite
    pronunciation: lah kohn-zhohnk-tee-veet
    english: conjunctivitis
