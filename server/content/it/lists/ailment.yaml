label: Problem
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: il mal di testa
    english: a headache
  fever:
    label: Fever
    target: la febbre
    english: a fever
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
    target: il mal di gola
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: il naso chiuso
    english: a blocked nose
  earache:
    label: Earache
    target: il mal d’orecchio
    english: earache
  toothache:
    label: Toothache
    target: il mal di denti
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: il mal di pancia
    english: stomach ache
  back_pain:
    label: Back pain
    target: il mal di schiena
    english: back pain
  period_pain:
    label: Period pain
    target: i dolori mestruali
    english: period pain
  nausea:
    label: Nausea
    target: la nausea
    english: nausea
  vomiting:
    label: Vomiting
    target: il vomito
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: la diarrea
    english: diarrhoea
  constipation:
    label: Constipation
    target: la stitichezza
    english: constipation
  heartburn:
    label: Heartburn
    target: il bruciore di stomaco
    english: heartburn
  dizziness:
    label: Dizziness
    target: i capogiri
    english: dizziness
  rash:
    label: Rash
    target: un’eruzione cutanea
    english: a rash
  itching:
    label: Itching
    target: il prurito
    english: itching
  swelling:
    label: Swelling
    target: il gonfiore
    english: swelling
  sunburn:
    label: Sunburn
    target: le scottature solari
    english: sunburn
  blister:
    label: Blisters
    target: le vesciche
    english: blisters
  insect_bite:
    label: Insect bites
    target: le punture d’insetto
    english: insect bites
  travel_sickness:
    label: Travel sickness
    target: il mal di viaggio
    english: travel sickness
  insomnia:
    label: Insomnia
    target: l’insonnia
    english: insomnia
  cystitis:
    label: Cystitis
    target: la cistite
    english: cystitis
  thrush:
    label: Thrush
    target: la candida
    english: thrush
  hay_fever:
    label: Hay fever
    target: l’allergia al polline
    english: hay fever
  nosebleed:
    label: Nosebleed
    target: il sangue dal naso
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: la congiuntivite
    english: conjunctivitis
