label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: hoofdpijn
    english: a headache
  fever:
    label: Fever
    target: koorts
    english: a fever
  cough:
    label: Cough
    target: last van hoesten
    english: a cough
  common_cold:
    label: Cold
    target: een verkoudheid
    english: a cold
  flu:
    label: Flu
    target: griep
    english: flu
  sore_throat:
    label: Sore throat
    target: keelpijn
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: een verstopte neus
    english: a blocked nose
  earache:
    label: Earache
    target: oorpijn
    english: earache
  toothache:
    label: Toothache
    target: kiespijn
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: buikpijn
    english: stomach ache
  back_pain:
    label: Back pain
    target: rugpijn
    english: back pain
  period_pain:
    label: Period pain
    target: menstruatiepijn
    english: period pain
  nausea:
    label: Nausea
    target: last van misselijkheid
    english: nausea
  diarrhoea:
    label: Diarrhoea
    target: diarree
    english: diarrhoea
  constipation:
    label: Constipation
    target: last van verstopping
    english: constipation
  heartburn:
    label: Heartburn
    target: last van brandend maagzuur
    english: heartburn
  dizziness:
    label: Dizziness
    target: last van duizeligheid
    english: dizziness
  rash:
    label: Rash
    target: huiduitslag
    english: a rash
  itching:
    label: Itching
    target: jeuk
    english: itching
  swelling:
    label: Swelling
    target: een zwelling
    english: a swelling
  blister:
    label: Blister
    target: een blaar
    english: a blister
  insect_bite:
    label: Insect bite
    target: een insectenbeet
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: last van reisziekte
    english: travel sickness
  insomnia:
    label: Insomnia
    target: last van slapeloosheid
    english: insomnia
  cystitis:
    label: Cystitis
    target: een blaasontsteking
    english: cystitis
  thrush:
    label: Thrush
    target: een candida-infectie
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: last van kortademigheid
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: hartkloppingen
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: een bloedneus
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: een bindvliesontsteking
    english: conjunctivitis
