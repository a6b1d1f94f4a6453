label: Problem
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: a dor de cabeça
    english: a headache
  fever:
    label: Fever
    target: a febre
    english: a fever
  cough:
    label: Cough
    target: a tosse
    english: a cough
  common_cold:
    label: Cold
    target: a constipação
    english: a cold
  flu:
    label: Flu
    target: a gripe
    english: flu
  sore_throat:
    label: Sore throat
    target: a dor de garganta
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: o nariz entupido
    english: a blocked nose
  earache:
    label: Earache
    target: a dor de ouvidos
    english: earache
  toothache:
    label: Toothache
    target: a dor de dentes
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: a dor de barriga
    english: stomach ache
  back_pain:
    target: as dores nas costas
    english: back pain
  period_pain:
    label: Period pain
    target: as dores menstruais
    english: period pain
  nausea:
    label: Nausea
    target: as náuseas
    english: nausea
  vomiting:
    label: Vomiting
    target: os vómitos
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: a diarreia
    english: diarrhoea
  constipation:
    label: Constipation
    target: a prisão de ventre
    english: constipation
  heartburn:
    label: Heartburn
    target: a azia
    english: heartburn
  dizziness:
    label: Dizziness
    target: as tonturas
    english: dizziness
  rash:
    label: Rash
    target: uma erupção cutânea
    english: a rash
  itching:
    label: Itching
    target: a comichão
    english: itching
  swelling:
    label: Swelling
    target: o inchaço
    english: swelling
  blister:
    target: as bolhas
    english: blisters
  insect_bite:
    target: as picadas de insetos
    english: insect bites
  travel_sickness:
    label: Travel sickness
    target: o enjoo de viagem
    english: travel sickness
  insomnia:
    label: Insomnia
    target: a insónia
    english: insomnia
  cystitis:
    label: Cystitis
    target: a cistite
    english: cystitis
  thrush:
    label: Thrush
    target: a candidíase
    english: thrush
  sunburn:
    label: Sunburn
    target: as queimaduras solares
    english: sunburn
  nosebleed:
    label: Nosebleed
    target: a hemorragia nasal
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: a conjuntivite
    english: conjunctivitis
