label: Symptom
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: Kopfschmerzen
    english: a headache
  fever:
    label: Fever
    target: Fieber
    english: a fever
  cough:
    label: Cough
    target: Husten
    english: a cough
  sore_throat:
    label: Sore throat
    target: Halsschmerzen
    english: a sore throat
  common_cold:
    label: Cold
    target: Erkältung
    english: a cold
  blocked_nose:
    label: Blocked nose
    target: eine verstopfte Nase
    english: a blocked nose
  flu:
    label: Flu
    target: Grippe
    english: flu
  earache:
    label: Earache
    target: Ohrenschmerzen
    english: earache
  toothache:
    label: Toothache
    target: Zahnschmerzen
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: Bauchschmerzen
    english: stomach ache
  back_pain:
    label: Back pain
    target: Rückenschmerzen
    english: back pain
  period_pain:
    label: Period pain
    target: Regelschmerzen
    english: period pain
  nausea:
    label: Nausea
    target: Übelkeit
    english: nausea
  vomiting:
    label: Vomiting
    target: Erbrechen
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: Durchfall
    english: diarrhoea
  constipation:
    label: Constipation
    target: Verstopfung
    english: constipation
  heartburn:
    label: Heartburn
    target: Sodbrennen
    english: heartburn
  dizziness:
    label: Dizziness
    target: Schwindel
    english: dizziness
  itching:
    label: Itching
    target: Juckreiz
    english: itching
  swelling:
    label: Swelling
    target: Schwellungen
    english: swelling
  sunburn:
    label: Sunburn
    target: Sonnenbrand
    english: sunburn
  travel_sickness:
    label: Travel sickness
    target: Reiseübelkeit
    english: travel sickness
  insomnia:
    label: Insomnia
    target: Schlaflosigkeit
    english: insomnia
  cystitis:
    label: Cystitis
    target: Blasenentzündung
    english: cystitis
  thrush:
    label: Thrush
    target: Scheidenpilz
    english: vaginal thrush
  rash:
    label: Rash
    target: Ausschlag
    english: a rash
  blister:
    target: Blasen
    english: blisters
  insect_bite:
    target: Insektenstiche
    english: insect bites
  nosebleed:
    label: Nosebleed
    target: Nasenbluten
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: Bindehautentzündung
    english: conjunctivitis
