label: Symptom
picker: choice
default: fever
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
    target: eine Erkältung
    english: a cold
  blocked_nose:
    label: Blocked nose
    target: eine verstopfte Nase
    english: a blocked nose
  rash:
    label: Rash
    target: einen Ausschlag
    english: a rash
  insect_bite:
    label: Insect bite
    target: einen Insektenstich
    english: an insect bite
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
  itching:
    label: Itching
    target: Juckreiz
    english: itching
  swelling:
    label: Swelling
    target: eine Schwellung
    english: swelling
  cystitis:
    label: Cystitis
    target: eine Blasenentzündung
    english: cystitis
  sunburn:
    label: Sunburn
    target: einen Sonnenbrand
    english: sunburn
  thrush:
    label: Thrush
    target: einen Scheidenpilz
    english: vaginal thrush
  blister:
    label: Blister
    target: eine Blase
    english: a blister
  insomnia:
    target: Schlafstörungen
    english: trouble sleeping
  shortness_of_breath:
    label: Shortness of breath
    target: Atemnot
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: Herzklopfen
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: Nasenbluten
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: eine Bindehautentzündung
    english: conjunctivitis
