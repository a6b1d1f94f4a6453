label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: dor de cabeça
    english: a headache
  fever:
    label: Fever
    target: febre
    english: a fever
  cough:
    label: Cough
    target: tosse
    english: a cough
  common_cold:
    label: Cold
    target: uma constipação
    english: a cold
  flu:
    label: Flu
    target: gripe
    english: flu
  sore_throat:
    label: Sore throat
    target: dor de garganta
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: o nariz entupido
    english: a blocked nose
  earache:
    label: Earache
    target: dor de ouvidos
    english: earache
  toothache:
    label: Toothache
    target: dor de dentes
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: dor de barriga
    english: stomach ache
  back_pain:
    target: dores nas costas
    english: back pain
  period_pain:
    label: Period pain
    target: dores menstruais
    english: period pain
  nausea:
    label: Nausea
    target: náuseas
    english: nausea
  diarrhoea:
    label: Diarrhoea
    target: diarreia
    english: diarrhoea
  constipation:
    label: Constipation
    target: prisão de ventre
    english: constipation
  heartburn:
    label: Heartburn
    target: azia
    english: heartburn
  dizziness:
    label: Dizziness
    target: tonturas
    english: dizziness
  rash:
    label: Rash
    target: uma erupção cutânea
    english: a rash
  itching:
    label: Itching
    target: comichão
    english: itching
  swelling:
    label: Swelling
    target: um inchaço
    english: a swelling
  sunburn:
    target: uma queimadura solar
    english: sunburn
  blister:
    label: Blister
    target: uma bolha
    english: a blister
  insect_bite:
    label: Insect bite
    target: uma picada de inseto
    english: an insect bite
  insomnia:
    target: insónias
    english: insomnia
  cystitis:
    label: Cystitis
    target: cistite
    english: cystitis
  thrush:
    label: Thrush
    target: candidíase
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: falta de ar
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: palpitações
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: uma hemorragia nasal
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: conjuntivite
    english: conjunctivitis
