label: Symptom
picker: choice
default: headache
wordCategories: [symptom, condition]
items:
  headache:
    label: Headache
    target: el dolor de cabeza
    english: a headache
  fever:
    label: Fever
    target: la fiebre
    english: a fever
  cough:
    label: Cough
    target: la tos
    english: a cough
  common_cold:
    label: Cold
    target: el resfriado
    english: a cold
  flu:
    label: Flu
    target: la gripe
    english: flu
  sore_throat:
    label: Sore throat
    target: el dolor de garganta
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: la congestión nasal
    english: a blocked nose
  earache:
    label: Earache
    target: el dolor de oído
    english: earache
  toothache:
    label: Toothache
    target: el dolor de muelas
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: el dolor de estómago
    english: a stomach ache
  back_pain:
    label: Back pain
    target: el dolor de espalda
    english: back pain
  period_pain:
    label: Period pain
    target: el dolor de regla
    english: period pain
  nausea:
    label: Nausea
    target: las náuseas
    english: nausea
  vomiting:
    label: Vomiting
    target: los vómitos
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: la diarrea
    english: diarrhoea
  constipation:
    label: Constipation
    target: el estreñimiento
    english: constipation
  heartburn:
    label: Heartburn
    target: el ardor de estómago
    english: heartburn
  dizziness:
    label: Dizziness
    target: los mareos
    english: dizziness
  rash:
    label: Rash
    target: el sarpullido
    english: a rash
  itching:
    label: Itching
    target: el picor
    english: itching
  swelling:
    label: Swelling
    target: la hinchazón
    english: swelling
  sunburn:
    label: Sunburn
    target: las quemaduras solares
    english: sunburn
  blister:
    label: Blister
    target: las ampollas
    english: blisters
  insect_bite:
    label: Insect bite
    target: las picaduras de insectos
    english: insect bites
  travel_sickness:
    label: Travel sickness
    target: el mareo en los viajes
    english: travel sickness
  insomnia:
    label: Insomnia
    target: el insomnio
    english: insomnia
  cystitis:
    label: Cystitis
    target: la cistitis
    english: cystitis
  thrush:
    label: Thrush
    target: la candidiasis
    english: thrush
  hay_fever:
    label: Hay fever
    target: la alergia al polen
    english: hay fever
  migraine:
    label: Migraine
    target: la migraña
    english: migraine
  nosebleed:
    label: Nosebleed
    target: la hemorragia nasal
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: la conjuntivitis
    english: conjunctivitis
