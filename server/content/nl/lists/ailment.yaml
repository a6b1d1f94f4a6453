label: Symptom
picker: choice
default: headache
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
    target: hoest
    english: a cough
  common_cold:
    label: Cold
    target: verkoudheid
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
    target: misselijkheid
    english: nausea
  vomiting:
    label: Vomiting
    target: overgeven
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: diarree
    english: diarrhoea
  constipation:
    label: Constipation
    target: verstopping
    english: constipation
  heartburn:
    label: Heartburn
    target: brandend maagzuur
    english: heartburn
  dizziness:
    label: Dizziness
    target: duizeligheid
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
  sunburn:
    label: Sunburn
    target: een door de zon verbrande huid
    english: sunburn
  blister:
    target: blaren
    english: blisters
  insect_bite:
    label: Insect bite
    target: een insectenbeet
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: reisziekte
    english: travel sickness
  insomnia:
    label: Insomnia
    target: slapeloosheid
    english: insomnia
  cystitis:
    label: Cystitis
    target: een blaasontsteking
    english: cystitis
  thrush:
    label: Thrush
    target: een candida-infectie
    english: thrush
  nosebleed:
    label: Nosebleed
    target: een bloedneus
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: bindvliesontsteking
    english: conjunctivitis
