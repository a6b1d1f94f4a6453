label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  fever:
    label: Fever
    target: la febbre
    english: a fever
  headache:
    label: Headache
    target: mal di testa
    english: a headache
  cough:
    label: Cough
    target: la tosse
    english: a cough
  common_cold:
    label: Cold
    target: il raffreddore
    english: a cold
  flu:
    label: Flu
    target: l’influenza
    english: flu
  sore_throat:
    label: Sore throat
    target: mal di gola
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: il naso chiuso
    english: a blocked nose
  earache:
    label: Earache
    target: mal d’orecchio
    english: earache
  toothache:
    label: Toothache
    target: mal di denti
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: mal di pancia
    english: stomach ache
  back_pain:
    label: Back pain
    target: mal di schiena
    english: back pain
  period_pain:
    label: Period pain
    target: dolori mestruali
    english: period pain
  nausea:
    label: Nausea
    target: la nausea
    english: nausea
  diarrhoea:
    label: Diarrhoea
    target: la diarrea
    english: diarrhoea
  constipation:
    label: Constipation
    target: problemi di stitichezza
    english: constipation
  heartburn:
    label: Heartburn
    target: bruciore di stomaco
    english: heartburn
  dizziness:
    label: Dizzy spells
    target: dei capogiri
    english: dizzy spells
  rash:
    label: Rash
    target: un’eruzione cutanea
    english: a rash
  itching:
    label: Itch
    target: prurito
    english: an itch
  swelling:
    label: Swelling
    target: un gonfiore
    english: a swelling
  sunburn:
    label: Sunburn
    target: una scottatura solare
    english: sunburn
  blister:
    label: Blister
    target: una vescica
    english: a blister
  insect_bite:
    label: Insect bite
    target: una puntura d’insetto
    english: an insect bite
  insomnia:
    label: Insomnia
    target: problemi d’insonnia
    english: insomnia
  cystitis:
    label: Cystitis
    target: la cistite
    english: cystitis
  thrush:
    label: Thrush
    target: la candida
    english: thrush
  chills:
    label: Chills
    target: i brividi
    english: chills
  palpitations:
    label: Palpitations
    target: le palpitazioni
    english: palpitations
  shortness_of_breath:
    label: Shortness of breath
    target: il fiato corto
    english: shortness of breath
  nosebleed:
    label: Nosebleed
    target: perdite di sangue dal naso
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: la congiuntivite
    english: conjunctivitis
