label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: πονοκέφαλο
    english: a headache
  fever:
    label: Fever
    target: πυρετό
    english: a fever
  cough:
    label: Cough
    target: βήχα
    english: a cough
  common_cold:
    label: Cold
    target: κρυολόγημα
    english: a cold
  flu:
    label: Flu
    target: γρίπη
    english: flu
  sore_throat:
    label: Sore throat
    target: πονόλαιμο
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: βουλωμένη μύτη
    english: a blocked nose
  earache:
    label: Earache
    target: πόνο στο αυτί
    english: earache
  toothache:
    label: Toothache
    target: πονόδοντο
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: πόνο στην κοιλιά
    english: a stomach ache
  back_pain:
    label: Back pain
    target: πόνο στην πλάτη
    english: back pain
  period_pain:
    label: Period pain
    target: πόνους περιόδου
    english: period pain
  nausea:
    label: Nausea
    target: ναυτία
    english: nausea
  vomiting:
    label: Vomiting
    target: εμετούς
    english: bouts of vomiting
  diarrhoea:
    label: Diarrhoea
    target: διάρροια
    english: diarrhoea
  constipation:
    label: Constipation
    target: δυσκοιλιότητα
    english: constipation
  heartburn:
    label: Heartburn
    target: καούρα
    english: heartburn
  dizziness:
    label: Dizziness
    target: ζάλη
    english: dizziness
  rash:
    label: Rash
    target: εξάνθημα
    english: a rash
  itching:
    label: Itching
    target: φαγούρα
    english: itching
  swelling:
    label: Swelling
    target: πρήξιμο
    english: swelling
  sunburn:
    label: Sunburn
    target: ηλιακό έγκαυμα
    english: sunburn
  blister:
    label: Blister
    target: φουσκάλα
    english: a blister
  insect_bite:
    label: Insect bite
    target: τσίμπημα εντόμου
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: ναυτία από το ταξίδι
    english: travel sickness
  insomnia:
    label: Insomnia
    target: αϋπνία
    english: insomnia
  cystitis:
    label: Cystitis
    target: κυστίτιδα
    english: cystitis
  thrush:
    label: Thrush
    target: καντιντίαση
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: δύσπνοια
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: ταχυπαλμία
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: ρινορραγία
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: επιπεφυκίτιδα
    english: conjunctivitis
