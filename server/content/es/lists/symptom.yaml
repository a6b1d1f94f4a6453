label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: dolor de cabeza
    english: a headache
  fever:
    label: Fever
    target: fiebre
    english: a fever
  cough:
    label: Cough
    target: tos
    english: a cough
  common_cold:
    label: Cold
    target: un resfriado
    english: a cold
  flu:
    label: Flu
    target: gripe
    english: flu
  sore_throat:
    label: Sore throat
    target: dolor de garganta
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: congestión nasal
    english: a blocked nose
  earache:
    label: Earache
    target: dolor de oído
    english: earache
  toothache:
    label: Toothache
    target: dolor de muelas
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: dolor de estómago
    english: a stomach ache
  back_pain:
    label: Back pain
    target: dolor de espalda
    english: back pain
  period_pain:
    label: Period pain
    target: dolor de regla
    english: period pain
  nausea:
    label: Nausea
    target: náuseas
    english: nausea
  diarrhoea:
    label: Diarrhoea
    target: diarrea
    english: diarrhoea
  constipation:
    label: Constipation
    target: estreñimiento
    english: constipation
  heartburn:
    label: Heartburn
    target: ardor de estómago
    english: heartburn
  rash:
    label: Rash
    target: un sarpullido
    english: a rash
  itching:
    label: Itching
    target: picor
    english: itching
  swelling:
    label: Swelling
    target: hinchazón
    english: swelling
  sunburn:
    label: Sunburn
    target: una quemadura solar
    english: sunburn
  blister:
    label: Blister
    target: una ampolla
    english: a blister
  insect_bite:
    label: Insect bite
    target: una picadura de insecto
    english: an insect bite
  insomnia:
    label: Insomnia
    target: insomnio
    english: insomnia
  cystitis:
    label: Cystitis
    target: cistitis
    english: cystitis
  thrush:
    label: Thrush
    target: candidiasis
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: dificultad para respirar
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: palpitaciones
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: una hemorragia nasal
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: conjuntivitis
    english: conjunctivitis
